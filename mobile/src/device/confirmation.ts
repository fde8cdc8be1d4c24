import { Alert } from 'react-native';

import type { ConfirmationOptions } from './device-services';

export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      options.title,
      options.message,
      [
        { text: options.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: options.confirmLabel,
          style: options.isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      // Android's back button and a tap outside the dialog call neither `onPress`.
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Caption, Text } from './text';

export function LabelledValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible>
      <Caption>{label}</Caption>
      <Text variant="bodyMedium" selectable>
        {value}
      </Text>
    </View>
  );
}

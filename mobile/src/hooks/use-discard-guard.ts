import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useConfirmDiscardEdits } from './use-confirm';

/** Asks before the screen closes while `hasEdits` is true. */
export function useDiscardGuard(hasEdits: boolean): void {
  const navigation = useNavigation();
  const confirmDiscardEdits = useConfirmDiscardEdits();
  usePreventRemove(hasEdits, ({ data }) => {
    void confirmDiscardEdits().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}

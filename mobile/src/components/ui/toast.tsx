import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { ShowToastContext, type Toast, useShowToast } from '@/hooks/use-toast';

import { Row } from './layout';
import { Text } from './text';
import { TextButton } from './text-button';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
// Clears a footer or the tab bar.
const BOTTOM_OFFSET = 84;

interface ToastBarProps {
  toast: Toast;
  isKeyboardVisible: boolean;
}

function ToastBar({ toast: { message, action }, isKeyboardVisible }: ToastBarProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const position = isKeyboardVisible
    ? { top: insets.top }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  const showToast = useShowToast();
  return (
    <Row
      isSpread
      role="status"
      style={[styles.bar, { backgroundColor: colors.selectedSurface }, position]}
    >
      <Text variant="denseMedium" color="surface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          color="inversePrimary"
          onPress={() => {
            showToast(null);
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast === null) return;
    const timeout = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && <ToastBar toast={toast} isKeyboardVisible={isKeyboardVisible} />}
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    minHeight: CONTROL_HEIGHT.button,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  message: { paddingVertical: SPACING.md },
});

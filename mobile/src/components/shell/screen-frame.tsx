import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Fill } from '@/components/ui/layout';
import { useColors } from '@/hooks/use-colors';

interface ScreenFrameProps {
  /** The tab bar clears the bottom inset itself. */
  isAboveTabBar?: boolean;
  children: ReactNode;
}

/** Keeps a screen clear of the keyboard and the home bar. */
export function ScreenFrame({ isAboveTabBar = false, children }: ScreenFrameProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { backgroundColor: colors.background }]}
    >
      <Fill style={{ paddingBottom: isAboveTabBar ? 0 : insets.bottom }}>{children}</Fill>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});

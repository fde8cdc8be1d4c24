import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Column } from './layout';

/** Holds a screen's main action within thumb reach. It extends over the screen's bottom inset. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Column
      gap="sm"
      style={[
        styles.footer,
        { backgroundColor: colors.surface, borderColor: colors.border },
        { marginBottom: -bottom, paddingBottom: bottom + SPACING.md },
      ]}
    >
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: 1 },
});

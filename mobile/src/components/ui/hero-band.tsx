import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Column } from './layout';

/** The white band under the header, for a title, pill tabs or a search field. */
export function HeroBand({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <Column
      gap="sm"
      style={[styles.band, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  band: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderBottomWidth: 1 },
});

import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Column } from './layout';

export function Card({ style, ...columnProps }: ComponentProps<typeof Column>): ReactNode {
  const colors = useColors();
  return (
    <Column
      {...columnProps}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACING.lg },
});

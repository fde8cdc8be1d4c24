import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

interface RowProps extends StackProps {
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
  canWrap?: boolean;
}

export function Row({
  gap = 'md',
  isSpread = false,
  canWrap = false,
  style,
  ...viewProps
}: RowProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        isSpread && styles.spread,
        canWrap && styles.wrap,
        { gap: SPACING[gap] },
        style,
      ]}
    />
  );
}

export function Column({ gap = 'md', style, ...viewProps }: StackProps): ReactNode {
  return <View {...viewProps} style={[{ gap: SPACING[gap] }, style]} />;
}

/** Takes the remaining space of its row or column. */
export function Fill({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});

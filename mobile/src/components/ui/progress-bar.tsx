import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface ProgressBarProps {
  /** Each `fraction` runs from 0 to 1. */
  segments: readonly { fraction: number; color: ColorName }[];
  trackColor?: ColorName;
}

/** Decorative: the figures that it shows also appear as text beside it. */
export function ProgressBar({
  segments,
  trackColor = 'mutedSurface',
}: ProgressBarProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      {segments
        .filter(({ fraction }) => fraction > 0)
        .map(({ fraction, color }) => (
          <View
            key={color}
            style={{ width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: colors[color] }}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, flexDirection: 'row', gap: 2, borderRadius: RADIUS.pill, overflow: 'hidden' },
});

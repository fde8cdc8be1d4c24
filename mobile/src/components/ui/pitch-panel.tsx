import { type ComponentProps, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { RADIUS, SPACING, TILE_SKEW_DEGREES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Column } from './layout';

const STRIPE_WIDTH = 44;
// Enough stripes, and long enough, to cover any phone's screen.
const STRIPES_PATH = Array.from(
  { length: 14 },
  (_, index) => `M${index * 2 * STRIPE_WIDTH} 0h${STRIPE_WIDTH}v1400h-${STRIPE_WIDTH}z`,
).join('');

/** The green gradient with mown stripes. A screen has at most one. */
export function PitchPanel({
  children,
  style,
  ...columnProps
}: ComponentProps<typeof Column>): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  return (
    <Column {...columnProps} style={[styles.panel, { backgroundColor: colors.pitchEnd }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {/* A view box stretches with the panel, whereas a percentage size is cached. */}
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.pitchStart} />
              <Stop offset="1" stopColor={colors.pitchEnd} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path
            d={STRIPES_PATH}
            fill={colors.onPitch}
            opacity={0.04}
            transform={`skewX(-${TILE_SKEW_DEGREES})`}
          />
        </Svg>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.lg, borderRadius: RADIUS.card, overflow: 'hidden' },
});

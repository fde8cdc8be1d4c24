import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, TILE_SKEW_DEGREES, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Text } from './text';

const TEXT_VARIANT_BY_SIZE = { small: 'number', medium: 'heading', large: 'hero' } as const;
const RADIUS_BY_SIZE = { small: 5, medium: 8, large: RADIUS.field };

// Android ignores `skewX`. These factors express it as a rotation, a scale and a rotation.
const HALF_SHEAR = Math.tan((TILE_SKEW_DEGREES * Math.PI) / 180) / 2;
const SCALE = Math.hypot(1, HALF_SHEAR) + HALF_SHEAR;
const INNER_TRANSFORM = [{ rotate: `${Math.atan(SCALE)}rad` }];
const OUTER_TRANSFORM = [
  { rotate: `${-Math.atan(1 / SCALE)}rad` },
  { scaleX: SCALE },
  { scaleY: 1 / SCALE },
];

interface SkewedTileProps {
  value: string | number;
  tone: Tone;
  size?: keyof typeof TEXT_VARIANT_BY_SIZE;
  /** An outer tile of a row has two square corners. */
  edge?: 'start' | 'end';
}

export function SkewedTile({ value, tone, size = 'small', edge }: SkewedTileProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  const shapeStyle = { backgroundColor: colors[background], borderRadius: RADIUS_BY_SIZE[size] };
  return (
    <View style={[styles.tile, styles[size]]}>
      <View style={[StyleSheet.absoluteFill, { transform: OUTER_TRANSFORM }]}>
        <View style={[styles.shape, shapeStyle, edge && styles[edge]]} />
      </View>
      <Text variant={TEXT_VARIANT_BY_SIZE[size]} color={foreground}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  shape: { flex: 1, transform: INNER_TRANSFORM },
  small: { minWidth: 30, minHeight: 26, paddingHorizontal: 5 },
  medium: { minHeight: CONTROL_HEIGHT.button },
  large: { minHeight: 56 },
  start: { borderTopLeftRadius: 0, borderBottomRightRadius: 0 },
  end: { borderTopRightRadius: 0, borderBottomLeftRadius: 0 },
});

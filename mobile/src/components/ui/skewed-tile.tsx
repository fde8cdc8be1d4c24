import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, TILE_SKEW_DEGREES, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Text } from './text';

const TEXT_VARIANT_BY_SIZE = { small: 'number', medium: 'heading', large: 'hero' } as const;

export type TileSize = keyof typeof TEXT_VARIANT_BY_SIZE;

interface SkewedTileProps {
  value: string | number;
  tone: Tone;
  size?: TileSize;
  /** An outer tile of a row has two square corners. */
  edge?: 'start' | 'end';
  style?: StyleProp<ViewStyle>;
}

export function SkewedTile({
  value,
  tone,
  size = 'small',
  edge,
  style,
}: SkewedTileProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        styles[size],
        edge && styles[edge],
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Text variant={TEXT_VARIANT_BY_SIZE[size]} color={foreground} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ skewX: `-${TILE_SKEW_DEGREES}deg` }],
  },
  value: { transform: [{ skewX: `${TILE_SKEW_DEGREES}deg` }] },
  small: { minWidth: 30, minHeight: 26, paddingHorizontal: 5, borderRadius: 5 },
  medium: { minHeight: CONTROL_HEIGHT.button, borderRadius: 8 },
  large: { minHeight: 56, borderRadius: RADIUS.field },
  start: { borderTopLeftRadius: 0, borderBottomRightRadius: 0 },
  end: { borderTopRightRadius: 0, borderBottomLeftRadius: 0 },
});

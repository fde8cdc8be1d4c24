import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING, type Tone } from '@/constants/theme';

import { Column } from './layout';
import { SkewedTile } from './skewed-tile';
import { Caption } from './text';

const EDGES = ['start', undefined, 'end'] as const;

interface CountTilesProps {
  /** Three tiles. */
  tiles: readonly { label: string; count: number; tone: Tone }[];
  captionColor?: ColorName;
}

export function CountTiles({ tiles, captionColor = 'secondaryText' }: CountTilesProps): ReactNode {
  return (
    <View style={styles.row}>
      {tiles.map(({ label, count, tone }, index) => (
        <Column
          key={label}
          gap="xs"
          accessible
          role="group"
          aria-label={`${label}: ${count}`}
          style={styles.column}
        >
          <SkewedTile value={count} size="large" edge={EDGES[index]} tone={tone} />
          <Caption color={captionColor} isCentered>
            {label}
          </Caption>
        </Column>
      ))}
    </View>
  );
}

/** For a list row. Only a screen reader gets the labels. */
export function SmallCountTiles({ tiles }: Pick<CountTilesProps, 'tiles'>): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={tiles.map(({ label, count }) => `${label}: ${count}`).join(', ')}
      style={styles.smallRow}
    >
      {tiles.map(({ label, count, tone }, index) => (
        <SkewedTile key={label} value={count} edge={EDGES[index]} tone={tone} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.xs },
  column: { flex: 1 },
  smallRow: { flexDirection: 'row', gap: 3 },
});

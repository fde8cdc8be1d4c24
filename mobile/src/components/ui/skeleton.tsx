import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Column, Row } from './layout';
import { ListCard } from './list-card';

interface SkeletonProps {
  /** The height of a card above the rows. */
  cardHeight?: number;
  rowCount?: number;
}

function Bar({
  width,
  height,
  borderRadius = RADIUS.pill,
}: {
  width: DimensionValue;
  height: number;
  borderRadius?: number;
}): ReactNode {
  const colors = useColors();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.mutedSurface }} />;
}

export function Skeleton({ cardHeight, rowCount = 5 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {cardHeight !== undefined && (
        <Bar width="100%" height={cardHeight} borderRadius={RADIUS.card} />
      )}
      {rowCount > 0 && (
        <ListCard>
          {Array.from({ length: rowCount }, (_, index) => (
            <Row key={index} style={styles.row}>
              <Bar width={38} height={38} />
              <Column gap="sm" style={styles.lines}>
                <Bar width="65%" height={14} />
                <Bar width="40%" height={10} />
              </Column>
            </Row>
          ))}
        </ListCard>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { height: CONTROL_HEIGHT.row },
  lines: { flex: 1 },
});

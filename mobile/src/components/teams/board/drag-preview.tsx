import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Chip } from '@/components/ui/chip';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { BoardPlayer } from '@/lib/teams/board';
import type { BoardMetrics, DropTarget, Point } from '@/lib/teams/drop-target';

import { PlayerCell } from './player-cell';

interface DragPreviewProps {
  player: BoardPlayer;
  target: DropTarget | null;
  pointer: SharedValue<Point | null>;
  metrics: BoardMetrics;
}

/** The dragged player, drawn above the finger so that the target stays visible. */
export function DragPreview({
  player,
  target,
  pointer,
  metrics: { columnWidth, rowHeight },
}: DragPreviewProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { width } = useWindowDimensions();
  const positionStyle = useAnimatedStyle(() => {
    const point = pointer.get();
    return {
      opacity: point === null ? 0 : 1,
      transform: [
        { translateX: clamp((point?.x ?? 0) - columnWidth / 2, 0, width - columnWidth) },
        { translateY: (point?.y ?? 0) - 1.6 * rowHeight },
      ],
    };
  });
  return (
    <Animated.View
      aria-hidden
      testID="drag-preview"
      style={[
        styles.preview,
        {
          width: columnWidth,
          height: rowHeight,
          backgroundColor: colors.surface,
          borderColor: colors.primary,
          boxShadow: `0 4px 12px ${colors.scrim}`,
        },
        positionStyle,
      ]}
    >
      <PlayerCell player={player} />
      {target && (
        <View style={styles.action}>
          <Chip
            label={target.player ? t('teams.board.swap') : t('teams.board.move')}
            icon={target.player ? 'swap-horizontal' : 'arrow-forward'}
            tone="primary"
          />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderWidth: 2,
    borderRadius: RADIUS.field,
    pointerEvents: 'none',
  },
  action: { position: 'absolute', bottom: '100%', alignSelf: 'center', marginBottom: SPACING.xs },
});

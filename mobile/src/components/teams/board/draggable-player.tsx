import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Touchable } from '@/components/ui/touchable';
import type { DragHandlers } from '@/hooks/use-board-drag';
import { useBoardPlayerDetails } from '@/hooks/use-board-player-details';
import { useColors } from '@/hooks/use-colors';
import type { BoardPlayer } from '@/lib/teams/board';

import { PlayerCell } from './player-cell';

const LONG_PRESS_MS = 300;

interface DraggablePlayerProps {
  player: BoardPlayer;
  height: number;
  isDragged: boolean;
  isSwapTarget: boolean;
  /** Null when the board is read-only. */
  dragHandlers: DragHandlers | null;
  onSelect: (playerId: string) => void;
}

export function DraggablePlayer({
  player,
  height,
  isDragged,
  isSwapTarget,
  dragHandlers,
  onSelect,
}: DraggablePlayerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const describePlayer = useBoardPlayerDetails();
  const dragGesture = Gesture.Pan()
    .enabled(dragHandlers !== null)
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ absoluteX: x, absoluteY: y }) => dragHandlers?.onDragStart(player, { x, y }))
    .onUpdate(({ absoluteX: x, absoluteY: y }) => dragHandlers?.onDragMove({ x, y }))
    .onEnd(({ absoluteX: x, absoluteY: y }, isCompleted) =>
      dragHandlers?.onDragEnd(player, isCompleted ? { x, y } : null),
    );

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        collapsable={false}
        style={[
          styles.row,
          isDragged && { backgroundColor: colors.mutedSurface },
          { height, borderColor: colors.border },
          isSwapTarget && { backgroundColor: colors.successSurface },
        ]}
      >
        <Touchable
          aria-label={`${player.name}, ${describePlayer(player)}`}
          accessibilityHint={t('teams.board.playerHint')}
          onPress={() => onSelect(player.id)}
          // With a long-press handler, the release after a drag does not also count as a tap.
          delayLongPress={LONG_PRESS_MS}
          onLongPress={() => undefined}
          style={[styles.button, isDragged && styles.dragged]}
        >
          <PlayerCell player={player} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  // Hidden, not unmounted, since the touch belongs to it.
  dragged: { opacity: 0 },
  button: { flex: 1 },
});

import { type ReactNode, useDeferredValue, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RefreshableContent } from '@/components/ui/scroll-content';
import { Caption } from '@/components/ui/text';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/theme';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useBoardDrag } from '@/hooks/use-board-drag';
import { useColors } from '@/hooks/use-colors';
import type { TeamEditor } from '@/hooks/use-team-editor';
import type { BoardTeam } from '@/lib/teams/board';
import type { BoardMetrics } from '@/lib/teams/drop-target';

import { DragPreview } from './drag-preview';
import { DraggablePlayer } from './draggable-player';
import { TeamHeader } from './team-header';

const MIN_COLUMN_WIDTH = 168;
// What a phone's screen shows. The rest of the board follows in a background render.
const FIRST_RENDER_SIZE = { columnCount: 3, rowCount: 11 };
const FULL_SIZE = { columnCount: Infinity, rowCount: Infinity };

interface BoardColumnsProps {
  teams: readonly BoardTeam[];
  isEditable: boolean;
  /** The notices above the columns. */
  children: ReactNode;
  onMovePlayers: TeamEditor['movePlayers'];
  onSelectPlayer: (playerId: string) => void;
  onChooseCoach: ((teamId: string) => void) | undefined;
}

function useBoardMetrics(teamCount: number): BoardMetrics {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const columnGap = SPACING.sm;
  const fittedWidth = (width - 2 * SPACING.lg + columnGap) / teamCount - columnGap;
  return {
    columnWidth: Math.max(fittedWidth, MIN_COLUMN_WIDTH * scale),
    columnGap,
    rowHeight: (CONTROL_HEIGHT.minimum + 1) * scale,
  };
}

export function BoardColumns({
  teams,
  isEditable,
  children,
  onMovePlayers,
  onSelectPlayer,
  onChooseCoach,
}: BoardColumnsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const metrics = useBoardMetrics(teams.length);
  const { columnCount, rowCount } = useDeferredValue(FULL_SIZE, FIRST_RENDER_SIZE);
  const renderedTeams = teams.slice(0, columnCount);
  const viewportRef = useRef<View>(null);
  const rowsRef = useRef<View>(null);
  const horizontalScrollRef = useRef<ScrollView>(null);
  const verticalScrollRef = useRef<ScrollView>(null);
  const { handlers, draggedPlayer, target, pointer, recordScrollOffset } = useBoardDrag({
    teams,
    metrics,
    viewportRef,
    rowsRef,
    horizontalScrollRef,
    verticalScrollRef,
    onDrop: onMovePlayers,
  });

  return (
    <View ref={viewportRef} collapsable={false} style={styles.viewport}>
      <RefreshableContent
        ref={verticalScrollRef}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => recordScrollOffset({ y: nativeEvent.contentOffset.y })}
      >
        {children}
        <ScrollView
          ref={horizontalScrollRef}
          horizontal
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => recordScrollOffset({ x: nativeEvent.contentOffset.x })}
          style={styles.columns}
          contentContainerStyle={styles.columnsContent}
        >
          {/* The headers form a row of their own, so that every column's players start level. */}
          <View style={[styles.row, { gap: metrics.columnGap }]}>
            {renderedTeams.map((team) => (
              <TeamHeader
                key={team.id}
                team={team}
                width={metrics.columnWidth}
                isDropTarget={team.id === target?.teamId}
                onChooseCoach={onChooseCoach}
              />
            ))}
          </View>
          <View ref={rowsRef} collapsable={false} style={[styles.row, { gap: metrics.columnGap }]}>
            {renderedTeams.map((team) => (
              <View
                key={team.id}
                role="group"
                aria-label={t('teams.teamName', { bib: t(`teams.bibs.${team.name}`) })}
                style={[
                  styles.players,
                  {
                    width: metrics.columnWidth,
                    backgroundColor: colors.surface,
                    borderColor: team.id === target?.teamId ? colors.primary : colors.border,
                  },
                ]}
              >
                {team.players.slice(0, rowCount).map((player) => (
                  <DraggablePlayer
                    key={player.id}
                    player={player}
                    height={metrics.rowHeight}
                    isDragged={player.id === draggedPlayer?.id}
                    isSwapTarget={player.id === target?.player?.id}
                    dragHandlers={isEditable ? handlers : null}
                    onSelect={onSelectPlayer}
                  />
                ))}
                <Caption isCentered style={styles.total}>
                  {t('common.playerCount', { count: team.players.length })}
                </Caption>
              </View>
            ))}
          </View>
        </ScrollView>
        {isEditable && <Caption isCentered>{t('teams.board.dragHint')}</Caption>}
      </RefreshableContent>
      {draggedPlayer && (
        <DragPreview player={draggedPlayer} target={target} pointer={pointer} metrics={metrics} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  columns: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  columnsContent: { flexDirection: 'column', paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row' },
  players: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  total: { paddingVertical: SPACING.md },
});

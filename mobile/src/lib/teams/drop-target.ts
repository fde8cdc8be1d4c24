import type { BoardPlayer, BoardTeam } from './board';

export interface Point {
  x: number;
  y: number;
}

export interface BoardMetrics {
  columnWidth: number;
  columnGap: number;
  rowHeight: number;
}

export interface DropTarget {
  teamId: string;
  /** The player to swap with. Undefined for a move. */
  player: BoardPlayer | undefined;
}

const EDGE_ZONE = 56;
const MAX_SCROLL_STEP = 18;

/** `point` is relative to the top left of the first player row. The player's own team is no target. */
export function findDropTarget(
  point: Point,
  draggedPlayer: BoardPlayer,
  teams: readonly BoardTeam[],
  { columnWidth, columnGap, rowHeight }: BoardMetrics,
): DropTarget | null {
  const team = teams[Math.floor(point.x / (columnWidth + columnGap))];
  if (team === undefined || team.id === draggedPlayer.teamId) return null;
  return { teamId: team.id, player: team.players[Math.floor(point.y / rowHeight)] };
}

/** Returns how far to scroll for a finger at `offset` along a viewport of `length`. */
export function getEdgeScrollStep(offset: number, length: number): number {
  const depth =
    offset < EDGE_ZONE ? offset - EDGE_ZONE : Math.max(0, offset - (length - EDGE_ZONE));
  return Math.max(-1, Math.min(1, depth / EDGE_ZONE)) * MAX_SCROLL_STEP;
}

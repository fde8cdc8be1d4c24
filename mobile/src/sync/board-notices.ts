import type { SyncResponse } from '@/api/schema';
import { findById } from '@/lib/collections';
import { listMovesByOthers } from '@/lib/teams/move-notices';

import { runBestEffort } from './retry';
import type { BoardNotices, SyncState } from './state';
import { writeBoardNotices } from './storage/cache-table';
import { commitTransaction, type SyncContext } from './sync-context';

export function updateBoardNotices(
  context: SyncContext,
  getChanges: (notices: BoardNotices) => Partial<BoardNotices>,
): void {
  const previous = context.store.getState().boardNotices;
  const boardNotices = { ...previous, ...getChanges(previous) };
  context.store.setState({ boardNotices });
  runBestEffort(
    commitTransaction(context, (database) => writeBoardNotices(database, boardNotices)),
  );
}

/** Records the moves by other members that `response` brings, keeping the latest per player. */
export function collectMoveNotices(
  context: SyncContext,
  previous: SyncState,
  response: SyncResponse,
): void {
  const newMoves = response.trainingSessions.flatMap((session) => {
    const previousSession = findById(previous.snapshot?.trainingSessions ?? [], session.id);
    return previousSession ? listMovesByOthers(previousSession, session, previous.memberId) : [];
  });
  if (newMoves.length === 0) return;
  updateBoardNotices(context, ({ moves }) => {
    const cachedMoves = [...moves, ...newMoves].filter((move) =>
      response.trainingSessionIds.includes(move.sessionId),
    );
    const moveByKey = new Map(cachedMoves.map((move) => [move.sessionId + move.playerId, move]));
    return { moves: [...moveByKey.values()] };
  });
}

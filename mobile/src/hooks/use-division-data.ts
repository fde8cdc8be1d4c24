import type { Role, Roster, TrainingSession } from '@/api/schema';
import { findById } from '@/lib/collections';
import type { DivisionData, SyncState } from '@/sync/state';

import { useSyncState } from './use-member-session';

export function selectDivisionData({ view }: SyncState): DivisionData {
  if (view === null) throw new Error('view is null outside FirstSyncGate');
  return view;
}

export function selectTrainingSession(data: DivisionData, sessionId: string): TrainingSession {
  const session = findById(data.trainingSessions, sessionId);
  if (session === undefined) throw new Error(`session ${sessionId} is missing outside SessionGate`);
  return session;
}

export function useDivisionData<Value>(select: (data: DivisionData) => Value): Value {
  return useSyncState((state) => select(selectDivisionData(state)));
}

export function useRoster(): Roster {
  return useDivisionData((data) => data.roster);
}

export function useTrainingSessions(): TrainingSession[] {
  return useDivisionData((data) => data.trainingSessions);
}

export function useTrainingSession(sessionId: string): TrainingSession {
  return useDivisionData((data) => selectTrainingSession(data, sessionId));
}

export function useMemberId(): string {
  return useSyncState((state) => state.memberId);
}

export function useRole(): Role {
  return useSyncState(
    ({ view, memberId }) => findById(view?.roster.members ?? [], memberId)?.role ?? 'family',
  );
}

export function useAreHealthRecordsExpired(): boolean {
  return useSyncState((state) => state.snapshot?.cursor.areHealthRecordsExpired ?? false);
}

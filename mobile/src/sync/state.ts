import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  CreateReceipt,
  ErrorCode,
  Mutation,
  Roster,
  SetTravelDocument,
  Tour,
  TrainingSession,
} from '@/api/schema';
import type { TeamNameById } from '@/lib/teams/conflicts';
import type { MoveNotice } from '@/lib/teams/move-notices';
import type { Dismissal } from '@/lib/teams/suggestions';

import { applyMutation } from './reducers/apply-mutation';

export interface DivisionData {
  roster: Roster;
  trainingSessions: TrainingSession[];
  tours: Tour[];
}

export interface Cursor {
  /** The `since` of the next request. Null asks for everything. */
  revision: number | null;
  /** Server time minus device time. */
  serverOffsetMs: number;
  /** In device time. */
  syncedAtMs: number;
  areHealthRecordsExpired: boolean;
}

/** The data as the server last sent it. */
export interface Snapshot extends DivisionData {
  cursor: Cursor;
}

export interface QueueEntry<Payload> {
  id: string;
  createdAt: string;
  payload: Payload;
  teamNameById: TeamNameById;
  status: 'pending' | 'conflict' | 'rejected';
  code: ErrorCode | null;
}

/** A mutation that waits for its file's key. Its `id` also names the stored file. */
export type UploadDraft = Omit<CreateReceipt, 'fileKey'> | Omit<SetTravelDocument, 'fileKey'>;
export type OutboxEntry = QueueEntry<Mutation>;
export type UploadEntry = QueueEntry<UploadDraft>;

/** What the team board shows on this phone only. */
export interface BoardNotices {
  moves: MoveNotice[];
  dismissalByTeamId: Record<string, Dismissal>;
  /** The session whose repeated teams are offered equalizing moves. */
  repeatedSessionId: string | null;
}

export const EMPTY_BOARD_NOTICES: BoardNotices = {
  moves: [],
  dismissalByTeamId: {},
  repeatedSessionId: null,
};

export interface StoredState {
  snapshot: Snapshot | null;
  outbox: OutboxEntry[];
  uploads: UploadEntry[];
  boardNotices: BoardNotices;
}

export interface SyncState extends StoredState {
  memberId: string;
  /** Sessions from before the cached window, loaded on demand and held in memory. */
  olderSessions: TrainingSession[];
  /** What screens read: `snapshot` and `olderSessions` with the pending mutations applied. */
  view: DivisionData | null;
  uploadProgress: { id: string; fraction: number } | null;
  /** Why the last sync failed, or null if it succeeded. */
  syncFailure: 'network' | 'server' | 'storage' | null;
}

export type SyncStore = StoreApi<SyncState>;

export function isPending(entry: QueueEntry<unknown>): boolean {
  return entry.status === 'pending';
}

export function applyEntries(
  data: DivisionData,
  entries: readonly OutboxEntry[],
  memberId: string,
): DivisionData {
  return entries
    .filter(isPending)
    .reduce(
      (result, entry) => applyMutation(result, entry.payload, { memberId, at: entry.createdAt }),
      data,
    );
}

function buildView({ snapshot, olderSessions, outbox, memberId }: SyncState): DivisionData | null {
  if (snapshot === null) return null;
  const cachedIds = new Set(snapshot.trainingSessions.map((session) => session.id));
  const trainingSessions = [
    ...olderSessions.filter((session) => !cachedIds.has(session.id)),
    ...snapshot.trainingSessions,
  ];
  return applyEntries(
    { roster: snapshot.roster, trainingSessions, tours: snapshot.tours },
    outbox,
    memberId,
  );
}

/** Applies the changes that `getChanges` returns, then rebuilds `view`. */
export function updateAndRebuildView(
  store: SyncStore,
  getChanges: (state: SyncState) => Partial<SyncState>,
): void {
  store.setState((state) => {
    const nextState = { ...state, ...getChanges(state) };
    return { ...nextState, view: buildView(nextState) };
  });
}

export function createSyncStore(memberId: string, storedState: StoredState): SyncStore {
  const state = {
    ...storedState,
    memberId,
    olderSessions: [],
    view: null,
    uploadProgress: null,
    syncFailure: null,
  };
  return createStore<SyncState>(() => ({ ...state, view: buildView(state) }));
}

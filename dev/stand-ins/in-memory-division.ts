import type { OutboxItem, OutboxResult, Roster, SyncResponse } from '@/api/schema';
import { findById } from '@/lib/collections';
import { isTeamMutation, meetsPreconditions } from '@/lib/teams/assignments';
import { applyMutation } from '@/sync/reducers/apply-mutation';
import type { DivisionData } from '@/sync/state';

function filterRoster(roster: Roster, memberId: string): Roster {
  if (findById(roster.members, memberId)?.role !== 'family') return roster;
  const familyLinks = roster.familyLinks.filter((link) => link.memberId === memberId);
  const players = roster.players
    .filter((player) => familyLinks.some((link) => link.playerId === player.id))
    .map((player) => ({ ...player, level: null }));
  return { ...roster, familyLinks, players, healthRecords: [] };
}

/** The store behind InMemoryApi. It applies the app's reducers, and filters only the roster by role. */
export class InMemoryDivision {
  data: DivisionData;
  revision = 1;
  readonly revisionListeners = new Set<() => void>();
  private readonly dataByRevision = new Map<number, DivisionData>();
  private readonly resultByKey = new Map<string, OutboxResult>();

  constructor(data: DivisionData) {
    this.data = data;
    this.dataByRevision.set(this.revision, data);
  }

  commitChanges(changes: Partial<DivisionData>): void {
    this.data = { ...this.data, ...changes };
    this.revision += 1;
    this.dataByRevision.set(this.revision, this.data);
    this.revisionListeners.forEach((listener) => listener());
  }

  /** Applies `item` once. A retry returns the stored result. */
  applyItem(memberId: string, item: OutboxItem): OutboxResult {
    const key = `${memberId}:${item.id}`;
    const storedResult = this.resultByKey.get(key);
    if (storedResult) return storedResult;
    const result = this.validateItem(item);
    this.resultByKey.set(key, result);
    if (result.status === 'applied') {
      this.commitChanges(applyMutation(this.data, item.payload, { memberId, at: item.createdAt }));
    }
    return result;
  }

  /** The reducers are pure, so an aggregate has changed when it is no longer the same object. */
  buildSyncResponse(memberId: string, since: number): SyncResponse {
    const { roster, trainingSessions, tours } = this.data;
    const previous = this.dataByRevision.get(since);
    const isIncremental = previous?.roster === roster;
    const unchanged = new Set(
      isIncremental ? [...previous.trainingSessions, ...previous.tours] : [],
    );
    return {
      revision: this.revision,
      serverTime: new Date().toISOString(),
      roster: isIncremental ? null : filterRoster(roster, memberId),
      trainingSessions: trainingSessions.filter((session) => !unchanged.has(session)),
      trainingSessionIds: trainingSessions.map((session) => session.id),
      tours: tours.filter((tour) => !unchanged.has(tour)),
      tourIds: tours.map((tour) => tour.id),
    };
  }

  private validateItem({ id, payload }: OutboxItem): OutboxResult {
    const { roster, trainingSessions } = this.data;
    if ('playerId' in payload && !findById(roster.players, payload.playerId)) {
      return { id, status: 'rejected', code: 'not_found' };
    }
    const hasConflict =
      isTeamMutation(payload) &&
      !meetsPreconditions(payload, findById(trainingSessions, payload.sessionId)?.teams ?? []);
    return hasConflict
      ? { id, status: 'conflict', code: 'teams_changed' }
      : { id, status: 'applied', code: null };
  }
}

import type { SyncResponse, TrainingSession } from '@/api/schema';
import { findById, indexById } from '@/lib/collections';
import { isStaff } from '@/lib/roles';

import { estimateServerOffsetMs, type RoundTrip } from './clock';
import type { Snapshot } from './state';

function selectAggregates<Aggregate extends { id: string }>(
  ids: readonly string[],
  cached: readonly Aggregate[],
  received: readonly Aggregate[],
): Aggregate[] {
  const aggregateById = indexById([...cached, ...received]);
  return ids.flatMap((id) => aggregateById.get(id) ?? []);
}

/** Returns the next snapshot. Its revision is null when an id list names an aggregate it lacks. */
export function mergeSyncResponse(
  previous: Snapshot | null,
  response: SyncResponse,
  roundTrip: RoundTrip,
): Snapshot {
  const roster = response.roster ?? previous?.roster;
  if (roster === undefined) throw new Error('the first sync response has no roster');
  const { trainingSessionIds, tourIds } = response;
  const trainingSessions = selectAggregates(
    trainingSessionIds,
    previous?.trainingSessions ?? [],
    response.trainingSessions,
  );
  const tours = selectAggregates(tourIds, previous?.tours ?? [], response.tours);
  const areHealthRecordsExpired =
    response.roster === null && previous?.cursor.areHealthRecordsExpired === true;
  const isComplete =
    trainingSessions.length === trainingSessionIds.length &&
    tours.length === tourIds.length &&
    !areHealthRecordsExpired;
  return {
    roster,
    trainingSessions,
    tours,
    cursor: {
      revision: isComplete ? response.revision : null,
      serverOffsetMs: estimateServerOffsetMs(
        previous?.cursor.serverOffsetMs ?? 0,
        response.serverTime,
        roundTrip,
      ),
      syncedAtMs: roundTrip.receivedAtMs,
      areHealthRecordsExpired,
    },
  };
}

/** A full response drops a family's older sessions, since their visibility may have changed. */
export function mergeOlderSessions(
  olderSessions: readonly TrainingSession[],
  response: SyncResponse,
  memberId: string,
): TrainingSession[] {
  const role = response.roster && findById(response.roster.members, memberId)?.role;
  if (role && !isStaff(role)) return [];
  return olderSessions.map((session) => findById(response.trainingSessions, session.id) ?? session);
}

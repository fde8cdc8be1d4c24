import type { Mutation } from '@/api/schema';
import { findById } from '@/lib/collections';
import { isTeamMutation } from '@/lib/teams/assignments';
import { type ConflictGroup, groupConflicts, rebaseConflict } from '@/lib/teams/conflicts';

import { reduceTeams } from './reducers/teams';
import type { DivisionData, OutboxEntry } from './state';

export function listConflictGroups(outbox: readonly OutboxEntry[]): ConflictGroup[] {
  return groupConflicts(
    outbox.flatMap(({ payload, ...entry }) =>
      entry.status === 'conflict' && isTeamMutation(payload) ? [{ ...entry, payload }] : [],
    ),
  );
}

/** Returns the mutations that "Use mine" enqueues. Those that need a removed team are left out. */
export function rebaseConflictGroup(
  group: ConflictGroup,
  view: DivisionData,
  memberId: string,
): Mutation[] {
  let session = findById(view.trainingSessions, group[0].payload.sessionId);
  if (session === undefined) return [];
  const playerIds = new Set(view.roster.players.map((player) => player.id));
  const mutations: Mutation[] = [];
  for (const conflict of group) {
    const mutation = rebaseConflict(conflict, session.teams, playerIds);
    if (mutation === null) continue;
    mutations.push(mutation);
    session = reduceTeams(session, mutation, { memberId, at: conflict.createdAt });
  }
  return mutations;
}

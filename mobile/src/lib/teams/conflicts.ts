import type { BibColor, Team } from '@/api/schema';
import { findById, sortBy } from '@/lib/collections';

import {
  findPlayerTeam,
  listAssignments,
  meetsPreconditions,
  type TeamMutation,
} from './assignments';

export type TeamNameById = Record<string, BibColor>;

export interface Conflict {
  id: string;
  createdAt: string;
  payload: TeamMutation;
  /** The session's team names at the time of the tap, since those teams may no longer exist. */
  teamNameById: TeamNameById;
}

/** A conflict, followed by the later conflicts that depend on it. */
export type ConflictGroup = [Conflict, ...Conflict[]];

function listTeamIds(mutation: TeamMutation): (string | null)[] {
  switch (mutation.kind) {
    case 'replace_teams':
      return mutation.teams.map((team) => team.id);
    case 'move_players':
      return mutation.moves.flatMap((move) => [move.fromTeamId, move.toTeamId]);
    case 'merge_teams':
      return [mutation.sourceTeamId, mutation.targetTeamId];
    case 'publish_teams':
      return mutation.teamIds;
    case 'assign_coach':
      return [mutation.teamId];
  }
}

function dependsOn(later: TeamMutation, earlier: TeamMutation): boolean {
  if (later.sessionId !== earlier.sessionId) return false;
  if (later.kind === 'replace_teams') return true;
  if (earlier.kind === 'replace_teams' || earlier.kind === 'merge_teams') {
    return listTeamIds(later).some((teamId) => listTeamIds(earlier).includes(teamId));
  }
  if (earlier.kind === 'assign_coach' && later.kind === 'assign_coach') {
    return later.teamId === earlier.teamId;
  }
  return (
    earlier.kind === 'move_players' &&
    later.kind === 'move_players' &&
    later.moves.some((move) => earlier.moves.some(({ playerId }) => playerId === move.playerId))
  );
}

/** Groups `conflicts`, which are in outbox order, so that each group takes one decision. */
export function groupConflicts(conflicts: readonly Conflict[]): ConflictGroup[] {
  const groups = new Set<ConflictGroup>();
  for (const conflict of conflicts) {
    const [earliestGroup, ...otherGroups] = [...groups].filter((group) =>
      group.some((earlier) => dependsOn(conflict.payload, earlier.payload)),
    );
    if (earliestGroup === undefined) groups.add([conflict]);
    else earliestGroup.push(...otherGroups.flat(), conflict);
    for (const group of otherGroups) groups.delete(group);
  }
  return [...groups].map(([first, ...others]) => [
    first,
    ...sortBy(others, (conflict) => conflicts.indexOf(conflict)),
  ]);
}

function refreshPreconditions(
  { payload, teamNameById }: Conflict,
  teams: readonly Team[],
  playerIds: ReadonlySet<string>,
): TeamMutation {
  // After a regeneration, the team with the same bib stands for the one that is gone.
  const resolveTeamId = (teamId: string): string =>
    (findById(teams, teamId) ?? teams.find((team) => team.name === teamNameById[teamId]))?.id ??
    teamId;

  switch (payload.kind) {
    case 'replace_teams':
      return {
        ...payload,
        teams: payload.teams.map((team) => ({
          ...team,
          playerIds: team.playerIds.filter((id) => playerIds.has(id)),
        })),
        expectedAssignments: listAssignments(teams),
      };
    case 'move_players':
      return {
        ...payload,
        moves: payload.moves.map(({ playerId, toTeamId }) => ({
          playerId,
          fromTeamId: findPlayerTeam(teams, playerId)?.id ?? null,
          toTeamId: toTeamId === null ? null : resolveTeamId(toTeamId),
        })),
      };
    case 'merge_teams':
      return {
        ...payload,
        sourceTeamId: resolveTeamId(payload.sourceTeamId),
        targetTeamId: resolveTeamId(payload.targetTeamId),
      };
    case 'publish_teams':
      return { ...payload, teamIds: teams.map((team) => team.id) };
    case 'assign_coach':
      return { ...payload, teamId: resolveTeamId(payload.teamId) };
  }
}

/** Returns the conflict's mutation restated for `teams`, or null if its team or player is gone. */
export function rebaseConflict(
  conflict: Conflict,
  teams: readonly Team[],
  playerIds: ReadonlySet<string>,
): TeamMutation | null {
  const { payload } = conflict;
  if (payload.kind === 'publish_teams' && teams.length === 0) return null;
  if (
    payload.kind === 'move_players' &&
    payload.moves.some((move) => !playerIds.has(move.playerId))
  ) {
    return null;
  }
  const mutation = refreshPreconditions(conflict, teams, playerIds);
  return meetsPreconditions(mutation, teams) ? mutation : null;
}

import type { BibColor, TrainingSession } from '@/api/schema';
import { findById, findByPlayerId, indexByPlayerId } from '@/lib/collections';

import { listAssignments } from './assignments';

/** A player whom another member moved since this phone last read the session. */
export interface MoveNotice {
  sessionId: string;
  playerId: string;
  /** Null when the player was taken off their team. */
  teamName: BibColor | null;
  memberId: string;
}

export function listMovesByOthers(
  previous: TrainingSession,
  next: TrainingSession,
  ownMemberId: string,
): MoveNotice[] {
  if (previous.teams.length === 0) return [];
  const previousAssignments = indexByPlayerId(listAssignments(previous.teams));
  const nextAssignments = indexByPlayerId(listAssignments(next.teams));
  const playerIds = new Set([...previousAssignments.keys(), ...nextAssignments.keys()]);

  return [...playerIds].flatMap((playerId) => {
    const previousTeam = findById(previous.teams, previousAssignments.get(playerId)?.teamId);
    const team = findById(next.teams, nextAssignments.get(playerId)?.teamId);
    if (team?.name === previousTeam?.name) return [];
    // Deleting a player drops the assignment without updating the session's teams.
    if (team === undefined && next.teamsUpdatedAt === previous.teamsUpdatedAt) return [];
    const assignment = findByPlayerId(team?.players ?? [], playerId);
    const memberId = assignment?.updatedByMemberId ?? next.teamsUpdatedByMemberId;
    if (memberId === null || memberId === ownMemberId) return [];
    return [{ sessionId: next.id, playerId, teamName: team?.name ?? null, memberId }];
  });
}

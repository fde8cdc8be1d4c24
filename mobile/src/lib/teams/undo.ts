import type { PublishTeams, Team, TrainingSession } from '@/api/schema';
import { findById } from '@/lib/collections';

import { listAssignments, listPlayerIds, type TeamMutation } from './assignments';

export function buildPublishMutation(session: TrainingSession): PublishTeams {
  return {
    kind: 'publish_teams',
    sessionId: session.id,
    teamIds: session.teams.map((team) => team.id),
  };
}

/** Returns the mutations that revert `mutation`, or none when it cannot be undone. */
export function buildUndoMutations(
  mutation: TeamMutation,
  sessionBefore: TrainingSession,
  teamsAfter: readonly Team[],
): TeamMutation[] {
  switch (mutation.kind) {
    case 'move_players': {
      const moves = mutation.moves.map((move) => ({
        ...move,
        fromTeamId: move.toTeamId,
        toTeamId: move.fromTeamId,
      }));
      return [{ ...mutation, moves }];
    }
    case 'assign_coach':
      return [
        { ...mutation, coachId: findById(sessionBefore.teams, mutation.teamId)?.coachId ?? null },
      ];
    case 'replace_teams':
    case 'merge_teams': {
      if (sessionBefore.teams.length === 0) return [];
      const restoration: TeamMutation = {
        kind: 'replace_teams',
        sessionId: sessionBefore.id,
        teams: sessionBefore.teams.map((team) => ({
          id: team.id,
          name: team.name,
          coachId: team.coachId,
          playerIds: listPlayerIds(team),
        })),
        expectedAssignments: listAssignments(teamsAfter),
      };
      return sessionBefore.teamsPublished
        ? [restoration, buildPublishMutation(sessionBefore)]
        : [restoration];
    }
    case 'publish_teams':
      return [];
  }
}

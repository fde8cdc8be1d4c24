import type { Team, TeamPlayer, TrainingSession } from '@/api/schema';
import { findById, findByPlayerId, removeById, updateById } from '@/lib/collections';
import {
  findPlayerTeam,
  listPlayerIds,
  meetsPreconditions,
  type TeamMutation,
} from '@/lib/teams/assignments';

import type { Author } from './shared';

/** Returns `session` unchanged when the server would answer with a conflict. */
export function reduceTeams(
  session: TrainingSession,
  mutation: TeamMutation,
  author: Author,
): TrainingSession {
  if (!meetsPreconditions(mutation, session.teams)) return session;

  const buildAssignment = (playerId: string): TeamPlayer => ({
    playerId,
    updatedByMemberId: author.memberId,
    updatedAt: author.at,
  });
  const setTeams = (teams: Team[]): TrainingSession => ({
    ...session,
    teams,
    teamsUpdatedByMemberId: author.memberId,
    teamsUpdatedAt: author.at,
  });

  switch (mutation.kind) {
    case 'replace_teams': {
      const teams = mutation.teams.map(({ playerIds, ...team }) => ({
        ...team,
        players: playerIds.map(buildAssignment),
      }));
      return { ...setTeams(teams), teamsPublished: false };
    }
    case 'move_players': {
      const moves = mutation.moves.filter(
        (move) => (findPlayerTeam(session.teams, move.playerId)?.id ?? null) !== move.toTeamId,
      );
      if (moves.length === 0) return session;
      return setTeams(
        session.teams.map((team) => ({
          ...team,
          players: [
            ...team.players.filter(({ playerId }) => findByPlayerId(moves, playerId) === undefined),
            ...moves
              .filter((move) => move.toTeamId === team.id)
              .map((move) => buildAssignment(move.playerId)),
          ],
        })),
      );
    }
    case 'merge_teams': {
      const source = findById(session.teams, mutation.sourceTeamId);
      if (source === undefined) return session;
      return setTeams(
        updateById(removeById(session.teams, source.id), mutation.targetTeamId, (target) => ({
          ...target,
          coachId: target.coachId ?? source.coachId,
          players: [...target.players, ...listPlayerIds(source).map(buildAssignment)],
        })),
      );
    }
    case 'publish_teams':
      return { ...session, teamsPublished: true };
    case 'assign_coach':
      return {
        ...session,
        teams: updateById(session.teams, mutation.teamId, (team) => ({
          ...team,
          coachId: mutation.coachId,
        })),
      };
  }
}

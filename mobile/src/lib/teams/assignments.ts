import type { Assignment, Mutation, Team } from '@/api/schema';
import { findById, findByPlayerId } from '@/lib/collections';

const TEAM_MUTATION_KINDS = [
  'replace_teams',
  'move_players',
  'merge_teams',
  'publish_teams',
  'assign_coach',
] as const;

/** A mutation with preconditions on the session's teams, which can therefore conflict. */
export type TeamMutation = Extract<Mutation, { kind: (typeof TEAM_MUTATION_KINDS)[number] }>;

export function isTeamMutation(mutation: Mutation): mutation is TeamMutation {
  return TEAM_MUTATION_KINDS.some((kind) => kind === mutation.kind);
}

export function listPlayerIds(team: Team): string[] {
  return team.players.map((assignment) => assignment.playerId);
}

export function listAssignments(teams: readonly Team[]): Assignment[] {
  return teams.flatMap((team) =>
    team.players.map(({ playerId }) => ({ playerId, teamId: team.id })),
  );
}

export function findPlayerTeam(teams: readonly Team[], playerId: string): Team | undefined {
  return teams.find((team) => findByPlayerId(team.players, playerId) !== undefined);
}

/** Returns whether the server would apply `mutation` to `teams` without a conflict. */
export function meetsPreconditions(mutation: TeamMutation, teams: readonly Team[]): boolean {
  const hasTeam = (teamId: string | null): boolean =>
    teamId === null || findById(teams, teamId) !== undefined;
  switch (mutation.kind) {
    case 'replace_teams':
      return (
        mutation.expectedAssignments.length === listAssignments(teams).length &&
        mutation.expectedAssignments.every(
          ({ playerId, teamId }) => findPlayerTeam(teams, playerId)?.id === teamId,
        )
      );
    case 'move_players':
      return mutation.moves.every(({ playerId, fromTeamId, toTeamId }) => {
        const currentTeamId = findPlayerTeam(teams, playerId)?.id ?? null;
        return hasTeam(toTeamId) && (currentTeamId === fromTeamId || currentTeamId === toTeamId);
      });
    case 'merge_teams':
      return hasTeam(mutation.sourceTeamId) && hasTeam(mutation.targetTeamId);
    case 'publish_teams':
      return mutation.teamIds.every(hasTeam);
    case 'assign_coach':
      return hasTeam(mutation.teamId);
  }
}

import type { Division } from '@/api/schema';
import { findById, sortBy, sumBy } from '@/lib/collections';

import type { TeamMutation } from './assignments';
import { type Board, type BoardPlayer, type BoardTeam, buildMove } from './board';
import { countPosition, getLevelGapAfterMove } from './placement';

type SuggestionSettings = Pick<
  Division,
  'suggestionsEnabled' | 'minPlayersPerTeam' | 'usesPositions'
>;

export type Fix =
  | {
      kind: 'move';
      source: BoardTeam;
      target: BoardTeam;
      player: BoardPlayer;
      filledPosition: string | null;
    }
  | { kind: 'add'; target: BoardTeam; player: BoardPlayer }
  | { kind: 'merge'; source: BoardTeam; target: BoardTeam };

export interface Suggestion {
  team: BoardTeam;
  fixes: Fix[];
}

/** A team's attendance when its suggestion was dismissed. */
export interface Dismissal {
  arrivedCount: number;
  absentPlayerIds: string[];
}

export function buildDismissal(team: BoardTeam): Dismissal {
  const absentPlayers = team.players.filter((player) => player.state === 'absent');
  return {
    arrivedCount: team.arrivedCount,
    absentPlayerIds: absentPlayers.map((player) => player.id),
  };
}

/** A dismissal holds until the arrived count falls or another player is marked absent. */
function isDismissed(team: BoardTeam, dismissal: Dismissal | undefined): boolean {
  return (
    dismissal !== undefined &&
    team.arrivedCount >= dismissal.arrivedCount &&
    buildDismissal(team).absentPlayerIds.every((playerId) =>
      dismissal.absentPlayerIds.includes(playerId),
    )
  );
}

/** Drops the dismissals that no longer hold, and raises the others to the current arrived count. */
export function refreshDismissals(
  teams: readonly BoardTeam[],
  dismissalByTeamId: Readonly<Record<string, Dismissal>>,
): Record<string, Dismissal> {
  return Object.fromEntries(
    Object.entries(dismissalByTeamId).flatMap(([teamId, dismissal]) => {
      const team = findById(teams, teamId);
      if (team === undefined) return [[teamId, dismissal]];
      return isDismissed(team, dismissal) ? [[teamId, buildDismissal(team)]] : [];
    }),
  );
}

function getTeamSize(team: BoardTeam): number {
  return team.availablePlayers.length;
}

function findMove(
  teams: readonly BoardTeam[],
  target: BoardTeam,
  { minPlayersPerTeam, usesPositions }: SuggestionSettings,
): Fix | null {
  const [source] = sortBy(
    teams,
    (team) => -getTeamSize(team),
    (team) => -team.arrivedCount,
  );
  if (source === undefined || getTeamSize(source) <= minPlayersPerTeam) return null;
  const hasSparePosition = ({ position }: BoardPlayer): boolean =>
    usesPositions && countPosition(source.availablePlayers, position) >= 2;
  const getFilledPosition = ({ position }: BoardPlayer): string | null =>
    target.openPositions.find((openPosition) => openPosition === position) ?? null;
  const [player] = sortBy(
    source.availablePlayers.filter((candidate) => !candidate.hasDeclined),
    (candidate) => Number(getFilledPosition(candidate) === null),
    (candidate) => Number(!hasSparePosition(candidate)),
    (candidate) =>
      getLevelGapAfterMove(candidate, source.availablePlayers, target.availablePlayers),
  );
  if (player === undefined) return null;
  return { kind: 'move', source, target, player, filledPosition: getFilledPosition(player) };
}

function findMerge(teams: readonly BoardTeam[], minimum: number): Fix | null {
  const canMovesSuffice = sumBy(teams, getTeamSize) >= minimum * teams.length;
  const [source, target] = sortBy(teams, getTeamSize);
  if (canMovesSuffice || source === undefined || target === undefined) return null;
  return { kind: 'merge', source, target };
}

/** Returns the fixes for the smallest team below the minimum that has not been dismissed. */
export function findSuggestion(
  { teams, unassignedPlayers }: Board,
  division: SuggestionSettings,
  dismissalByTeamId: Readonly<Record<string, Dismissal>>,
): Suggestion | null {
  if (!division.suggestionsEnabled) return null;
  const team = sortBy(teams, getTeamSize).find(
    (candidate) => candidate.isShort && !isDismissed(candidate, dismissalByTeamId[candidate.id]),
  );
  if (team === undefined) return null;
  const walkUp = unassignedPlayers.find((player) => player.state === 'arrived');
  if (walkUp !== undefined) return { team, fixes: [{ kind: 'add', target: team, player: walkUp }] };
  const fixes = [
    findMove(teams, team, division),
    findMerge(teams, division.minPlayersPerTeam),
  ].filter((fix) => fix !== null);
  return fixes.length > 0 ? { team, fixes } : null;
}

export function buildFixMutation(sessionId: string, fix: Fix): TeamMutation {
  if (fix.kind === 'merge') {
    return {
      kind: 'merge_teams',
      sessionId,
      sourceTeamId: fix.source.id,
      targetTeamId: fix.target.id,
    };
  }
  return { kind: 'move_players', sessionId, moves: [buildMove(fix.player, fix.target.id)] };
}

import { countWhere, sortBy, sumBy } from '@/lib/collections';

import type { RatedPlayer } from './rated-player';

export function sumLevels(players: readonly RatedPlayer[]): number {
  return sumBy(players, (player) => player.level);
}

export function countPosition(players: readonly RatedPlayer[], position: string | null): number {
  return position === null ? 0 : countWhere(players, (player) => player.position === position);
}

/** Returns the smallest team. Ties go to the fewest of `position`, then the lowest level sum. */
export function findSmallestTeam<Team>(
  teams: readonly Team[],
  getPlayers: (team: Team) => readonly RatedPlayer[],
  position: string | null,
): Team | undefined {
  return sortBy(
    teams,
    (team) => getPlayers(team).length,
    (team) => countPosition(getPlayers(team), position),
    (team) => sumLevels(getPlayers(team)),
  )[0];
}

/** Returns the gap between the two teams' level sums once `player` has moved. */
export function getLevelGapAfterMove(
  player: RatedPlayer,
  sourcePlayers: readonly RatedPlayer[],
  targetPlayers: readonly RatedPlayer[],
): number {
  return Math.abs(sumLevels(sourcePlayers) - sumLevels(targetPlayers) - 2 * player.level);
}

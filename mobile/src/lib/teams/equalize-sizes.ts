import type { PlayerMove } from '@/api/schema';
import { removeById, sortBy } from '@/lib/collections';

import { countPosition, getLevelGapAfterMove } from './placement';
import type { RatedPlayer } from './rated-player';

/** Returns the fewest moves after which the team sizes differ by at most 1. */
export function listEqualizingMoves(
  teams: readonly { id: string; players: readonly RatedPlayer[] }[],
): PlayerMove[] {
  const [target, ...otherTeams] = sortBy(teams, (team) => team.players.length);
  const source = otherTeams.pop();
  if (source === undefined || target === undefined) return [];
  const [player] = sortBy(
    source.players,
    ({ position }) =>
      countPosition(target.players, position) - countPosition(source.players, position),
    (candidate) => getLevelGapAfterMove(candidate, source.players, target.players),
  );
  if (player === undefined || source.players.length - target.players.length <= 1) return [];
  return [
    { playerId: player.id, fromTeamId: source.id, toTeamId: target.id },
    ...listEqualizingMoves([
      ...otherTeams,
      { id: source.id, players: removeById(source.players, player.id) },
      { id: target.id, players: [...target.players, player] },
    ]),
  ];
}

import { sortBy } from '@/lib/collections';

import { findSmallestTeam } from './placement';
import type { RatedPlayer } from './rated-player';

/** Keeps `players` in their teams of `pastPlayerIds`. Each other player joins the smallest team. */
export function generateRepeatTeams<Player extends RatedPlayer>(
  players: readonly Player[],
  { pastPlayerIds, usesPositions }: { pastPlayerIds: readonly string[][]; usesPositions: boolean },
): Player[][] {
  const teams = pastPlayerIds.map((playerIds) =>
    players.filter((player) => playerIds.includes(player.id)),
  );
  const assignedIds = new Set(pastPlayerIds.flat());
  const newPlayers = players.filter((player) => !assignedIds.has(player.id));
  for (const player of sortBy(newPlayers, ({ level }) => -level)) {
    findSmallestTeam(teams, (team) => team, usesPositions ? player.position : null)?.push(player);
  }
  return teams;
}

import { DraftTeam, type Slot } from './draft-team';
import { narrowLevelSpread } from './narrow-level-spread';
import { comparePositions, type GenerationOptions, type RatedPlayer } from './rated-player';

const PLACEHOLDER = { player: null, level: 0, position: null };

/** Deals one slot per team per round, each to the first team with the fewest of its position. */
function dealInSnakeOrder<Player>(
  slots: readonly Slot<Player>[],
  teamCount: number,
): DraftTeam<Player>[] {
  const teams = Array.from({ length: teamCount }, () => new DraftTeam<Player>());
  for (let roundIndex = 0; roundIndex * teamCount < slots.length; roundIndex += 1) {
    let remainingTeams = roundIndex % 2 === 0 ? teams : [...teams].reverse();
    for (let offset = 0; offset < teamCount; offset += 1) {
      const slot = slots[roundIndex * teamCount + offset] ?? PLACEHOLDER;
      const receivingTeam = remainingTeams.reduce((best, team) =>
        team.countPosition(slot.position) < best.countPosition(slot.position) ? team : best,
      );
      receivingTeam.setSlot(roundIndex, slot);
      remainingTeams = remainingTeams.filter((team) => team !== receivingTeam);
    }
  }
  return teams;
}

/**
 * Splits `players` into teams with level sums as even as possible. Team sizes differ by at most 1,
 * as does each position's count with `usesPositions`. The result depends only on the arguments.
 */
export function generateBalancedTeams<Player extends RatedPlayer>(
  players: readonly Player[],
  { teamCount, usesPositions }: GenerationOptions,
): Player[][] {
  if (!Number.isInteger(teamCount) || teamCount < 1) {
    throw new RangeError(`teamCount must be a positive integer, received ${teamCount}`);
  }
  const slots = players
    .map((player) => ({
      player,
      level: player.level,
      position: usesPositions ? player.position : null,
    }))
    .sort(
      (first, second) =>
        comparePositions(first.position, second.position) || second.level - first.level,
    );
  const teams = dealInSnakeOrder(slots, teamCount);
  narrowLevelSpread(teams);
  return teams.map((team) => team.listPlayers());
}

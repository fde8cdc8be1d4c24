import type { DraftTeam, Slot } from './draft-team';

const MAX_PASS_COUNT = 20;

function getLevelSpread<Player>(teams: readonly DraftTeam<Player>[]): number {
  const levelSums = teams.map((team) => team.levelSum);
  return Math.max(...levelSums) - Math.min(...levelSums);
}

/** Returns whether trading `slot` for `replacement` keeps sizes and position counts within 1. */
function canGiveSlot<Player>(
  source: DraftTeam<Player>,
  slot: Slot<Player>,
  target: DraftTeam<Player>,
  replacement: Slot<Player>,
): boolean {
  if (replacement.player === null && source.playerCount <= target.playerCount) return false;
  if (slot.position === null || slot.position === replacement.position) return true;
  return source.countPosition(slot.position) > target.countPosition(slot.position);
}

function swapBetweenTeams<Player>(
  first: DraftTeam<Player>,
  second: DraftTeam<Player>,
  acceptsEqualGap: boolean,
): void {
  first.slots.forEach((initialSlot, firstIndex) => {
    let firstSlot = initialSlot;
    second.slots.forEach((secondSlot, secondIndex) => {
      const gap = first.levelSum - second.levelSum;
      const improvement = Math.abs(gap) - Math.abs(gap - 2 * (firstSlot.level - secondSlot.level));
      if (improvement < 0 || (improvement === 0 && !acceptsEqualGap)) return;
      if (!canGiveSlot(first, firstSlot, second, secondSlot)) return;
      if (!canGiveSlot(second, secondSlot, first, firstSlot)) return;
      first.setSlot(firstIndex, secondSlot);
      second.setSlot(secondIndex, firstSlot);
      firstSlot = secondSlot;
    });
  });
}

/** Swaps players between `teams`, in place, until their level sums differ by at most 1. */
export function narrowLevelSpread<Player>(teams: readonly DraftTeam<Player>[]): void {
  const teamPairs = teams.flatMap((first, index) =>
    teams.slice(index + 1).map((second) => ({ first, second })),
  );
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    // Swaps that leave the gap equal lead out of a local minimum.
    const acceptsEqualGap = passIndex % 2 === 1;
    for (const { first, second } of teamPairs) {
      if (getLevelSpread(teams) <= 1) return;
      swapBetweenTeams(first, second, acceptsEqualGap);
    }
  }
}

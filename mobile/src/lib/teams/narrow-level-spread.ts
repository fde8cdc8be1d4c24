import type { DraftTeam, Slot } from './draft-team';

const MAX_PASS_COUNT = 20;

function getLevelSpread<Player>(teams: readonly DraftTeam<Player>[]): number {
  const levelSums = teams.map((team) => team.levelSum);
  return Math.max(...levelSums) - Math.min(...levelSums);
}

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? Math.abs(first) : getGreatestCommonDivisor(second, first % second);
}

/** Teams have equally many slots, so their level sums differ by a multiple of the returned step. */
function getLevelStep<Player>(teams: readonly DraftTeam<Player>[]): number {
  const [firstLevel = 0, ...otherLevels] = new Set(
    teams.flatMap((team) => team.slots.map((slot) => slot.level)),
  );
  return otherLevels.reduce((step, level) => getGreatestCommonDivisor(step, level - firstLevel), 0);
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
    if (!acceptsEqualGap && Math.abs(first.levelSum - second.levelSum) <= 1) return;
    let firstSlot = initialSlot;
    second.slots.forEach((secondSlot, secondIndex) => {
      const movedLevels = firstSlot.level - secondSlot.level;
      if (movedLevels === 0 && firstSlot.position === secondSlot.position) return;
      // A quarter of the amount by which the swap lowers the square of the gap.
      const improvement = movedLevels * (first.levelSum - second.levelSum - movedLevels);
      if (improvement < 0 || (improvement === 0 && !acceptsEqualGap)) return;
      if (!canGiveSlot(first, firstSlot, second, secondSlot)) return;
      if (!canGiveSlot(second, secondSlot, first, firstSlot)) return;
      first.setSlot(firstIndex, secondSlot);
      second.setSlot(secondIndex, firstSlot);
      firstSlot = secondSlot;
    });
  });
}

/** Swaps players between `teams`, in place, until their level sums differ by at most one step. */
export function narrowLevelSpread<Player>(teams: readonly DraftTeam<Player>[]): void {
  const levelStep = getLevelStep(teams);
  const teamPairs = teams.flatMap((first, index) =>
    teams.slice(index + 1).map((second) => ({ first, second })),
  );
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    // Swaps that leave the gap equal lead out of a local minimum.
    const acceptsEqualGap = passIndex % 2 === 1;
    for (const { first, second } of teamPairs) {
      if (getLevelSpread(teams) <= levelStep) return;
      swapBetweenTeams(first, second, acceptsEqualGap);
    }
  }
}

import { createHash } from 'node:crypto';

/** A pseudorandom sequence that `seed` determines. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  return {
    drawBoolean: (probability) => drawFraction() < probability,
    /** Returns undefined when `items` is empty. */
    pickItem: (items) => items[Math.floor(drawFraction() * items.length)],
  };
}

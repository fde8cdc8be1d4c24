import fc from 'fast-check';

import { buildPlayer } from '@tests/lib/factories';

export const PROPERTY_OPTIONS = { seed: 1823, numRuns: 300 };
export const POSITIONS = ['prop', 'hooker', 'lock', 'scrum half', 'center', 'wing'];

export const teamCountArbitrary = fc.integer({ min: 2, max: 8 });

export const ratingArbitraries = {
  level: fc.integer({ min: 1, max: 5 }),
  position: fc.constantFrom(null, ...POSITIONS),
};

export const poolArbitrary = fc
  .array(fc.record(ratingArbitraries), { minLength: 8, maxLength: 120, size: 'max' })
  .map((ratings) => ratings.map((rating, index) => buildPlayer({ id: String(index), ...rating })));

/** Returns a repeatable `Math.random`: the Park-Miller generator, for a positive `seed`. */
export function createRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function getSpread(values: readonly number[]) {
  return Math.max(...values) - Math.min(...values);
}

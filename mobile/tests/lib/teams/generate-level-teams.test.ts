import fc from 'fast-check';

import { generateLevelTeams } from '@/lib/teams/generate-level-teams';
import { buildPlayer } from '@tests/lib/factories';

import { getSpread, poolArbitrary, PROPERTY_OPTIONS, teamCountArbitrary } from './arbitraries';

const optionsArbitrary = fc.record({ teamCount: teamCountArbitrary, usesPositions: fc.boolean() });

describe('generateLevelTeams', () => {
  it('cuts contiguous level bands, highest first', () => {
    fc.assert(
      fc.property(poolArbitrary, optionsArbitrary, (pool, options) => {
        const levels = generateLevelTeams(pool, options)
          .flat()
          .map((player) => player.level);

        expect(levels).toEqual(
          pool
            .map((player) => player.level)
            .sort()
            .reverse(),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps band sizes within 1', () => {
    fc.assert(
      fc.property(poolArbitrary, optionsArbitrary, (pool, options) => {
        const sizes = generateLevelTeams(pool, options).map((band) => band.length);

        expect(getSpread(sizes)).toBeLessThanOrEqual(1);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('distributes the positions of a level that spans two bands', () => {
    const pool = ['prop', 'prop', 'wing', 'wing'].map((position) => buildPlayer({ position }));

    const bands = generateLevelTeams(pool, { teamCount: 2, usesPositions: true });

    expect(bands.map((band) => band.map((player) => player.position))).toEqual([
      ['prop', 'wing'],
      ['prop', 'wing'],
    ]);
  });
});

import fc from 'fast-check';

import { generateBalancedTeams } from '@/lib/teams/generate-balanced-teams';
import { countPosition, sumLevels } from '@/lib/teams/placement';
import balanceCases from '@tests/fixtures/team-balance-cases.json';
import { buildPlayer } from '@tests/lib/factories';

import {
  getSpread,
  poolArbitrary,
  POSITIONS,
  PROPERTY_OPTIONS,
  teamCountArbitrary,
} from './arbitraries';

describe('generateBalancedTeams', () => {
  it.each(balanceCases)(
    'reaches the optimal level spread of $optimalSpread in case $#',
    ({ players, optimalSpread, ...options }) => {
      const pool = (players as [number, string | null][]).map(([level, position]) =>
        buildPlayer({ level, position }),
      );

      const teams = generateBalancedTeams(pool, options);

      expect(getSpread(teams.map(sumLevels))).toBe(optimalSpread);
    },
  );

  it('keeps team sizes within 1', () => {
    fc.assert(
      fc.property(
        poolArbitrary,
        teamCountArbitrary,
        fc.boolean(),
        (pool, teamCount, usesPositions) => {
          const teams = generateBalancedTeams(pool, { teamCount, usesPositions });

          expect(teams).toHaveLength(teamCount);
          expect(getSpread(teams.map((team) => team.length))).toBeLessThanOrEqual(1);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it("keeps each position's counts within 1", () => {
    fc.assert(
      fc.property(poolArbitrary, teamCountArbitrary, (pool, teamCount) => {
        const teams = generateBalancedTeams(pool, { teamCount, usesPositions: true });

        const spreads = POSITIONS.map((position) =>
          getSpread(teams.map((team) => countPosition(team, position))),
        );
        expect(Math.max(...spreads)).toBeLessThanOrEqual(1);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    { usesPositions: true, levelSums: [4, 6] },
    { usesPositions: false, levelSums: [5, 5] },
  ])(
    'gives level sums $levelSums when usesPositions is $usesPositions',
    ({ usesPositions, levelSums }) => {
      const pool = [
        buildPlayer({ level: 4, position: 'prop' }),
        buildPlayer({ level: 1, position: 'prop' }),
        buildPlayer({ level: 3, position: 'wing' }),
        buildPlayer({ level: 2, position: 'wing' }),
      ];

      const teams = generateBalancedTeams(pool, { teamCount: 2, usesPositions });

      expect(teams.map(sumLevels).sort()).toEqual(levelSums);
    },
  );

  it.each([
    { levels: [3, 3, 3, 3], levelSums: [6, 6] },
    { levels: [5, 5, 5, 1, 1, 1], levelSums: [11, 7] },
    { levels: [5, 3, 3, 3, 1, 1, 1], levelSums: [9, 8] },
  ])('splits levels $levels into sums $levelSums', ({ levels, levelSums }) => {
    const pool = levels.map((level) => buildPlayer({ level }));

    const teams = generateBalancedTeams(pool, { teamCount: 2, usesPositions: false });

    expect(teams.map(sumLevels)).toEqual(expect.arrayContaining(levelSums));
  });

  it('returns the same teams for the same arguments', () => {
    const pool = [1, 2, 2, 3, 3, 3, 4, 4, 5].map((level) => buildPlayer({ level }));
    const options = { teamCount: 3, usesPositions: false };

    expect(generateBalancedTeams(pool, options)).toEqual(generateBalancedTeams(pool, options));
  });

  it.each([0, -1, 2.5, NaN])('rejects a teamCount of %d', (teamCount) => {
    expect(() => generateBalancedTeams([], { teamCount, usesPositions: false })).toThrow(
      RangeError,
    );
  });
});

import fc from 'fast-check';

import { countWhere, sumBy } from '@/lib/collections';
import { listEqualizingMoves } from '@/lib/teams/equalize-sizes';
import { buildPlayer } from '@tests/lib/factories';

import { getSpread, PROPERTY_OPTIONS, ratingArbitraries } from './arbitraries';

const teamsArbitrary = fc
  .array(fc.array(fc.record(ratingArbitraries)), { minLength: 2, maxLength: 8 })
  .map((teams) =>
    teams.map((ratings, index) => ({
      id: `team-${index}`,
      players: ratings.map((rating) => buildPlayer(rating)),
    })),
  );

describe('listEqualizingMoves', () => {
  it('brings the sizes within 1', () => {
    fc.assert(
      fc.property(teamsArbitrary, (teams) => {
        const moves = listEqualizingMoves(teams);

        const sizes = teams.map(
          ({ id, players }) =>
            players.length +
            countWhere(moves, (move) => move.toTeamId === id) -
            countWhere(moves, (move) => move.fromTeamId === id),
        );
        expect(getSpread(sizes)).toBeLessThanOrEqual(1);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('uses the fewest moves', () => {
    fc.assert(
      fc.property(teamsArbitrary, (teams) => {
        // A move lowers the surplus and the deficit by at most 1 each.
        const sizes = teams.map((team) => team.players.length);
        const meanSize = sumBy(sizes, (size) => size) / sizes.length;
        const surplus = sumBy(sizes, (size) => Math.max(0, size - Math.ceil(meanSize)));
        const deficit = sumBy(sizes, (size) => Math.max(0, Math.floor(meanSize) - size));

        expect(listEqualizingMoves(teams)).toHaveLength(Math.max(surplus, deficit));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('moves no player twice', () => {
    fc.assert(
      fc.property(teamsArbitrary, (teams) => {
        const playerIds = listEqualizingMoves(teams).map((move) => move.playerId);

        expect(new Set(playerIds).size).toBe(playerIds.length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('moves a player whose position the smaller team lacks', () => {
    const bluePlayers = [
      buildPlayer({ position: 'prop' }),
      buildPlayer(),
      buildPlayer({ id: 'ana', position: 'wing' }),
    ];

    const moves = listEqualizingMoves([
      { id: 'blue', players: bluePlayers },
      { id: 'red', players: [buildPlayer({ position: 'prop' })] },
    ]);

    expect(moves).toEqual([{ playerId: 'ana', fromTeamId: 'blue', toTeamId: 'red' }]);
  });
});

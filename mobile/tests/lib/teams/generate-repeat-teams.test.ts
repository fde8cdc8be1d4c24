import { generateRepeatTeams } from '@/lib/teams/generate-repeat-teams';
import { buildPlayer, listIds } from '@tests/lib/factories';

const ana = buildPlayer({ id: 'ana', level: 5, position: 'wing' });
const ben = buildPlayer({ id: 'ben', level: 1, position: 'prop' });
const cai = buildPlayer({ id: 'cai', level: 3, position: 'prop' });
const dev = buildPlayer({ id: 'dev', level: 1, position: 'wing' });

function repeatTeams(pool, pastPlayerIds, usesPositions = true) {
  return generateRepeatTeams(pool, { pastPlayerIds, usesPositions }).map(listIds);
}

describe('generateRepeatTeams', () => {
  it('keeps the groupings without the players outside the pool', () => {
    expect(
      repeatTeams(
        [ana, ben, cai],
        [
          ['ana', 'ben'],
          ['cai', 'dev'],
        ],
      ),
    ).toEqual([['ana', 'ben'], ['cai']]);
  });

  it('keeps the groupings when sizes differ by more than 1', () => {
    const pastPlayerIds = [['ana', 'ben', 'cai'], ['dev']];

    expect(repeatTeams([ana, ben, cai, dev], pastPlayerIds)).toEqual(pastPlayerIds);
  });

  it('adds a new player to the smallest team', () => {
    expect(repeatTeams([ana, ben, cai, dev], [['ben', 'cai'], ['ana']])[1]).toEqual(['ana', 'dev']);
  });

  it('breaks a size tie by the fewest of the position', () => {
    expect(repeatTeams([ana, ben, cai], [['ben'], ['ana']])).toEqual([['ben'], ['ana', 'cai']]);
  });

  it('breaks a size tie by the lowest level sum when positions are off', () => {
    expect(repeatTeams([ana, ben, cai], [['ana'], ['ben']], false)).toEqual([
      ['ana'],
      ['ben', 'cai'],
    ]);
  });
});

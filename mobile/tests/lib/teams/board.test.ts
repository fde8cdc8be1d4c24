import { buildSwap, findBestTeam } from '@/lib/teams/board';
import {
  AFTER_START,
  buildLineupBoard,
  buildParticipants,
  listIds,
  type Participant,
} from '@tests/lib/factories';

describe('the pool', () => {
  it.each<[Participant, boolean]>([
    [{ answer: 'yes' }, true],
    [{ answer: 'yes', state: 'unmarked' }, true],
    [{ answer: 'pending', state: 'arrived' }, true],
    [{ answer: 'no', state: 'arrived' }, true],
    [{ answer: 'yes', state: 'absent' }, false],
    [{ answer: 'pending' }, false],
    [{ answer: 'no' }, false],
    [{ answer: 'yes', active: false }, false],
  ])('includes a player with %j: %s', (participant, isIncluded) => {
    expect(buildLineupBoard({ unassigned: [participant] }).pool).toHaveLength(Number(isIncluded));
  });

  it('lists its players with no team as unassigned', () => {
    const board = buildLineupBoard({
      blue: [{ id: 'ana' }],
      unassigned: [{ id: 'ben' }, { id: 'cai', answer: 'no' }],
    });

    expect(listIds(board.unassignedPlayers)).toEqual(['ben']);
  });
});

describe('a team', () => {
  it('counts its arrived and unmarked players', () => {
    const { teams } = buildLineupBoard({
      blue: [{ state: 'arrived' }, { state: 'absent' }, { state: 'unmarked' }, {}],
    });

    expect(teams).toMatchObject([{ arrivedCount: 1, unmarkedCount: 2 }]);
  });

  it('averages the levels of its players, or 0 when empty', () => {
    const { teams } = buildLineupBoard({ blue: [{ level: 2 }, { level: 5 }], red: [] });

    expect(teams.map((team) => team.averageLevel)).toEqual([3.5, 0]);
  });

  it('flags a player who declined, unless they arrived', () => {
    const { teams } = buildLineupBoard({
      blue: [
        { id: 'ana', answer: 'no' },
        { id: 'ben', answer: 'no', state: 'arrived' },
      ],
    });

    expect(teams[0]?.players).toMatchObject([{ hasDeclined: true }, { hasDeclined: false }]);
  });

  it.each<[string, boolean, Participant[]]>([
    ['no mark', false, [{}, {}]],
    ['under half marked', false, [{ state: 'arrived' }, {}, {}]],
    ['half marked', true, [{ state: 'arrived' }, { state: 'absent' }, {}, {}]],
    ['a mark after the start', true, [{ state: 'arrived', markedAt: AFTER_START }, {}, {}]],
    ['a mark cleared after the start', false, [{ state: 'unmarked', markedAt: AFTER_START }, {}]],
    ['exactly the minimum arrived', false, buildParticipants(10, 'arrived')],
  ])('with %s has isShort %s', (_condition, isShort, blue) => {
    expect(buildLineupBoard({ blue }, { minPlayersPerTeam: 10 }).teams).toMatchObject([
      { isShort },
    ]);
  });
});

describe('open positions', () => {
  const positions = ['prop', 'hooker', 'wing'];

  it('are those missing among the assigned players before the first mark', () => {
    const { teams } = buildLineupBoard(
      { blue: [{ position: 'prop' }, { position: 'wing' }] },
      { positions },
    );

    expect(teams[0]?.openPositions).toEqual(['hooker']);
  });

  it('are those missing among the arrived players after the first mark', () => {
    const { teams } = buildLineupBoard(
      { blue: [{ position: 'prop', state: 'arrived' }, { position: 'wing' }] },
      { positions },
    );

    expect(teams[0]?.openPositions).toEqual(['hooker', 'wing']);
  });

  it('are empty when the division does not use positions', () => {
    const { teams } = buildLineupBoard({ blue: [{}] }, { positions, usesPositions: false });

    expect(teams[0]?.openPositions).toEqual([]);
  });
});

describe('findBestTeam', () => {
  function listOfferedTeams(lineup) {
    const { teams, unassignedPlayers } = buildLineupBoard(lineup);
    return unassignedPlayers.map((player) => findBestTeam(teams, player)?.name);
  }

  const blue = buildParticipants(2, 'arrived');
  const red = [{ state: 'arrived' }, {}, {}];

  it('offers a walk-up the team with the fewest arrivals', () => {
    expect(listOfferedTeams({ blue, red, unassigned: [{ state: 'arrived' }] })).toEqual(['red']);
  });

  it('offers a late confirmation the team that expects the fewest players', () => {
    expect(listOfferedTeams({ red, blue, unassigned: [{ answer: 'yes' }] })).toEqual(['blue']);
  });

  it('does not count players who declined or are absent', () => {
    const yellow = [{}, { answer: 'no' }, { state: 'absent' }];

    expect(listOfferedTeams({ blue, yellow, unassigned: [{ answer: 'yes' }] })).toEqual(['yellow']);
  });
});

describe('buildSwap', () => {
  it("moves each player to the other's team", () => {
    const [ana, ben] = buildLineupBoard({ blue: [{ id: 'ana' }], red: [{ id: 'ben' }] }).pool;

    expect(buildSwap(ana!, ben!)).toEqual([
      { playerId: 'ana', fromTeamId: 'blue', toTeamId: 'red' },
      { playerId: 'ben', fromTeamId: 'red', toTeamId: 'blue' },
    ]);
  });
});

import { buildDismissal, findSuggestion, refreshDismissals } from '@/lib/teams/suggestions';
import {
  buildDivision,
  buildLineupBoard,
  buildParticipants,
  type Lineup,
  type Participant,
} from '@tests/lib/factories';

function getSuggestion(lineup: Lineup, division = {}, dismissalByTeamId = {}) {
  return findSuggestion(
    buildLineupBoard(lineup, division),
    buildDivision(division),
    dismissalByTeamId,
  );
}

function buildArrivals(count) {
  return buildParticipants(count, 'arrived');
}

describe('findSuggestion with a minimum of 10', () => {
  it('offers only a move from the largest team when moves suffice', () => {
    const suggestion = getSuggestion({
      blue: buildArrivals(8),
      red: buildArrivals(11),
      yellow: buildArrivals(12),
    });

    expect(suggestion?.fixes).toMatchObject([
      { kind: 'move', source: { name: 'yellow' }, target: { name: 'blue' } },
    ]);
  });

  it('offers an arrived player without a team before any move', () => {
    const suggestion = getSuggestion({
      blue: buildArrivals(8),
      red: buildArrivals(12),
      unassigned: [{ name: 'Billy New', state: 'arrived' }],
    });

    expect(suggestion?.fixes).toMatchObject([{ kind: 'add', player: { name: 'Billy New' } }]);
  });

  it('also offers a merge when moves cannot bring every team to the minimum', () => {
    const suggestion = getSuggestion({ blue: buildArrivals(8), red: buildArrivals(11) });

    expect(suggestion?.fixes).toMatchObject([{ kind: 'move' }, { kind: 'merge' }]);
  });

  it('offers only a merge of the two smallest teams when none is above the minimum', () => {
    const suggestion = getSuggestion({
      blue: buildArrivals(10),
      red: buildArrivals(7),
      yellow: buildArrivals(5),
    });

    expect(suggestion?.fixes).toMatchObject([
      { kind: 'merge', source: { name: 'yellow' }, target: { name: 'red' } },
    ]);
  });

  it('counts the assigned players of a team with no mark', () => {
    const suggestion = getSuggestion({ blue: buildArrivals(8), red: buildParticipants(12) });

    expect(suggestion?.fixes).toMatchObject([{ kind: 'move', source: { name: 'red' } }]);
  });

  it('moves an arrived player when a team with no mark is equally large', () => {
    const suggestion = getSuggestion({
      blue: buildArrivals(8),
      red: buildParticipants(12),
      yellow: buildArrivals(12),
    });

    expect(suggestion?.fixes).toMatchObject([{ player: { teamId: 'yellow', state: 'arrived' } }]);
  });

  it.each([
    [
      'suggestions are off',
      { blue: buildArrivals(8), red: buildArrivals(12) },
      { suggestionsEnabled: false },
    ],
    ['every team has the minimum', { blue: buildArrivals(10), red: buildArrivals(14) }, {}],
    ['attendance has not started', { blue: buildParticipants(8), red: buildParticipants(12) }, {}],
    ['there is one team', { blue: buildArrivals(8) }, {}],
  ])('returns null when %s', (_condition, lineup, division) => {
    expect(getSuggestion(lineup, division)).toBeNull();
  });
});

describe('the player moved to a team with one level-3 prop', () => {
  function getMove(sourcePlayers: Participant[], usesPositions = true) {
    const lineup: Lineup = {
      blue: [{ state: 'arrived', position: 'prop', level: 3 }],
      red: sourcePlayers.map((player) => ({ state: 'arrived', ...player })),
    };
    return getSuggestion(lineup, {
      minPlayersPerTeam: 2,
      positions: ['prop', 'wing'],
      usesPositions,
    })?.fixes[0];
  }

  const props = [
    { id: 'ana', position: 'prop', level: 1 },
    { id: 'ben', position: 'prop', level: 5 },
  ];

  it('fills an open position if possible', () => {
    expect(getMove([...props, { id: 'cai', position: 'wing', level: 1 }])).toMatchObject({
      player: { id: 'cai' },
      filledPosition: 'wing',
    });
  });

  it('otherwise has a position that the source team has twice', () => {
    expect(getMove([...props, { id: 'cai', level: 3 }])).toMatchObject({
      player: { position: 'prop' },
      filledPosition: null,
    });
  });

  it('otherwise leaves the closest level sums', () => {
    expect(getMove([{ level: 1 }, { level: 3 }, { level: 5 }])).toMatchObject({
      player: { level: 3 },
    });
  });

  it('is chosen by level alone when the division does not use positions', () => {
    expect(getMove([...props, { id: 'cai', level: 3 }], false)).toMatchObject({
      player: { id: 'cai' },
    });
  });

  it('is never one who declined', () => {
    expect(getMove(Array(3).fill({ answer: 'no', state: 'unmarked' }))).toBeUndefined();
  });
});

describe('a dismissal made with one player arrived, one absent and one unmarked', () => {
  function buildLineup(states): Lineup {
    return {
      blue: states.map((state, index) => ({ id: `blue-${index}`, state })),
      red: buildArrivals(12),
    };
  }

  const [dismissal] = buildLineupBoard(buildLineup(['arrived', 'absent', 'unmarked'])).teams.map(
    buildDismissal,
  );

  it.each([
    ['nothing changes', ['arrived', 'absent', 'unmarked']],
    ['another player arrives', ['arrived', 'absent', 'arrived']],
  ])('holds when %s', (_change, states) => {
    expect(getSuggestion(buildLineup(states), {}, { blue: dismissal })).toBeNull();
  });

  it.each([
    ['the arrived count falls', ['unmarked', 'absent']],
    ['another player is marked absent', ['arrived', 'absent', 'absent']],
  ])('ends when %s', (_change, states) => {
    expect(getSuggestion(buildLineup(states), {}, { blue: dismissal })?.team.name).toBe('blue');
  });

  it("does not hide another team's suggestion", () => {
    const lineup = { ...buildLineup(['arrived', 'absent', 'unmarked']), yellow: buildArrivals(9) };

    expect(getSuggestion(lineup, {}, { blue: dismissal })?.team.name).toBe('yellow');
  });
});

describe('refreshDismissals', () => {
  it.each([
    ['raises a dismissal to a higher arrived count', 8, [{ arrivedCount: 8, absentPlayerIds: [] }]],
    ['drops a dismissal after the arrived count fell', 5, []],
  ])('%s', (_behavior, arrivedCount, expectedDismissals) => {
    const { teams } = buildLineupBoard({ blue: buildArrivals(arrivedCount) });

    const dismissals = refreshDismissals(teams, {
      [teams[0].id]: { arrivedCount: 6, absentPlayerIds: [] },
    });

    expect(Object.values(dismissals)).toEqual(expectedDismissals);
  });
});

import fc from 'fast-check';

import type { Team } from '@/api/schema';
import {
  BIB_ORDER,
  getDefaultTeamCount,
  listRepeatSources,
  planTeams,
  previewTeamSizes,
} from '@/lib/teams/plan-teams';
import { buildPlayer, buildSession, buildTeam, generateId, listIds } from '@tests/lib/factories';

import { createRandom, poolArbitrary, PROPERTY_OPTIONS, teamCountArbitrary } from './arbitraries';

const TWO_BALANCED_TEAMS = { mode: 'balanced', teamCount: 2, usesPositions: false } as const;

/** Past teams that hold some of a generated pool's ids, and some ids outside it. */
const pastTeamsArbitrary = fc
  .tuple(teamCountArbitrary, fc.array(fc.nat(8), { maxLength: 120, size: 'max' }))
  .map(([teamCount, teamIndexes]) =>
    BIB_ORDER.slice(0, teamCount).map((name, teamIndex) =>
      buildTeam(
        name,
        teamIndexes.flatMap((index, playerIndex) =>
          index === teamIndex ? [String(playerIndex)] : [],
        ),
      ),
    ),
  );

function buildPool(playerCount) {
  return Array.from({ length: playerCount }, () => buildPlayer());
}

function buildPlans(
  pool,
  settings,
  { currentTeams = [] as Team[], getRandom = createRandom(1) } = {},
) {
  return planTeams({ pool, settings, currentTeams, generateId, getRandom });
}

describe('planTeams', () => {
  it.each(['balanced', 'byLevel', 'repeat'])(
    'assigns each player exactly once in %s mode',
    (mode) => {
      const settingsArbitrary = fc.record({
        teamCount: teamCountArbitrary,
        pastTeams: pastTeamsArbitrary,
        usesPositions: fc.boolean(),
      });

      fc.assert(
        fc.property(poolArbitrary, settingsArbitrary, (pool, settings) => {
          const plans = buildPlans(pool, { ...settings, mode });

          expect(plans.flatMap((plan) => plan.playerIds).sort()).toEqual(listIds(pool).sort());
        }),
        PROPERTY_OPTIONS,
      );
    },
  );

  it('gives different teams when generating again', () => {
    const pool = buildPool(20);
    const getRandom = createRandom(1);

    const [firstBlue] = buildPlans(pool, TWO_BALANCED_TEAMS, { getRandom });
    const [secondBlue] = buildPlans(pool, TWO_BALANCED_TEAMS, { getRandom });

    expect(new Set(secondBlue?.playerIds)).not.toEqual(new Set(firstBlue?.playerIds));
  });

  it.each(['blue', 'red', 'yellow'])(
    'gives %s the top of three level bands a third of the time',
    (name) => {
      const pool = [
        buildPlayer({ id: 'top', level: 5 }),
        buildPlayer({ level: 3 }),
        buildPlayer({ level: 1 }),
      ];
      const settings = { mode: 'byLevel', teamCount: 3, usesPositions: false };
      const getRandom = createRandom(1);

      const plans = Array.from({ length: 900 }, () =>
        buildPlans(pool, settings, { getRandom }),
      ).flat();

      const topPlans = plans.filter((plan) => plan.name === name && plan.playerIds.includes('top'));
      expect(topPlans.length / 900).toBeCloseTo(1 / 3, 1);
    },
  );

  it('keeps each coach on their color', () => {
    const currentTeams = [buildTeam('blue'), buildTeam('red', [], { coachId: 'sam' })];

    const plans = buildPlans(buildPool(4), TWO_BALANCED_TEAMS, { currentTeams });

    expect(plans).toMatchObject([
      { name: 'blue', coachId: null },
      { name: 'red', coachId: 'sam' },
    ]);
  });

  it('moves the coach of a removed color to a team with no coach', () => {
    const currentTeams = [
      buildTeam('blue', [], { coachId: 'sam' }),
      buildTeam('red'),
      buildTeam('yellow', [], { coachId: 'jo' }),
    ];

    const plans = buildPlans(buildPool(4), TWO_BALANCED_TEAMS, { currentTeams });

    expect(plans.map((plan) => plan.coachId)).toEqual(['sam', 'jo']);
  });

  it('takes colors and coaches from the repeated session', () => {
    const pastTeams = [buildTeam('green', [], { coachId: 'jo' }), buildTeam('red')];
    const currentTeams = [buildTeam('red', [], { coachId: 'sam' })];

    const plans = buildPlans(buildPool(4), { mode: 'repeat', pastTeams }, { currentTeams });

    expect(plans).toMatchObject([
      { name: 'green', coachId: 'jo' },
      { name: 'red', coachId: null },
    ]);
  });
});

describe('previewTeamSizes', () => {
  it.each(['balanced', 'byLevel', 'repeat'] as const)(
    'matches the generated sizes in %s mode',
    (mode) => {
      const pool = buildPool(11);
      const pastTeams = [buildTeam('blue', listIds(pool.slice(0, 8))), buildTeam('red')];
      const settings = { mode, teamCount: 3, pastTeams, usesPositions: false };

      const sizes = buildPlans(pool, settings).map((plan) => plan.playerIds.length);

      expect(previewTeamSizes(pool, settings).sort()).toEqual(sizes.sort());
    },
  );
});

describe('getDefaultTeamCount', () => {
  it.each([
    [5, 2],
    [29, 2],
    [30, 3],
    [120, 8],
  ])('splits %i players into %i teams when the minimum is 10', (poolSize, teamCount) => {
    expect(getDefaultTeamCount(poolSize, 10)).toBe(teamCount);
  });
});

describe('listRepeatSources', () => {
  it('lists the earlier sessions that have teams, latest first', () => {
    const teams = [buildTeam('blue'), buildTeam('red')];
    const session = buildSession({ startsAt: '2027-01-16T10:00Z', teams });
    const sessions = [
      buildSession({ id: 'older', startsAt: '2027-01-02T10:00Z', teams }),
      buildSession({ id: 'newer', startsAt: '2027-01-09T10:00Z', teams }),
      buildSession({ id: 'no-teams', startsAt: '2027-01-12T10:00Z' }),
      session,
      buildSession({ id: 'later', startsAt: '2027-01-23T10:00Z', teams }),
    ];

    expect(listIds(listRepeatSources(sessions, session))).toEqual(['newer', 'older']);
  });
});

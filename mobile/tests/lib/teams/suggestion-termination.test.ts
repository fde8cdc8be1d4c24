import fc from 'fast-check';

import { buildBoard } from '@/lib/teams/board';
import { BIB_ORDER } from '@/lib/teams/plan-teams';
import { buildFixMutation, findSuggestion } from '@/lib/teams/suggestions';
import { reduceTeams } from '@/sync/reducers/teams';
import { AFTER_START, BEFORE_START, buildSessionWithRoster } from '@tests/lib/factories';

import { PROPERTY_OPTIONS, ratingArbitraries } from './arbitraries';

const unmarkedArbitraries = { ...ratingArbitraries, answer: fc.constantFrom('yes', 'no') };
const markedArbitraries = {
  ...unmarkedArbitraries,
  state: fc.constantFrom('arrived', 'absent', 'unmarked'),
  markedAt: fc.constantFrom(BEFORE_START, AFTER_START),
};
const lineupArbitrary = fc.dictionary(
  fc.constantFrom(...BIB_ORDER),
  fc.oneof(
    fc.array(fc.record(unmarkedArbitraries)),
    fc.array(fc.record(markedArbitraries), { maxLength: 20, size: 'max' }),
  ),
  { minKeys: 2, maxKeys: 8 },
);

describe('applying suggestions repeatedly', () => {
  it('terminates, whichever fix is chosen at each step', () => {
    fc.assert(
      fc.property(
        lineupArbitrary,
        fc.integer({ min: 1, max: 8 }),
        fc.gen(),
        (lineup, minPlayersPerTeam, generateValue) => {
          const { session: initialSession, roster } = buildSessionWithRoster(lineup, {
            minPlayersPerTeam,
          });
          const maxStepCount = roster.players.length + initialSession.teams.length;
          let session = initialSession;
          const getSuggestion = () =>
            findSuggestion(buildBoard(session, roster), roster.division, {});

          for (let stepIndex = 0; stepIndex < maxStepCount; stepIndex += 1) {
            const suggestion = getSuggestion();
            if (suggestion === null) break;
            const fix = generateValue(() => fc.constantFrom(...suggestion.fixes));
            session = reduceTeams(session, buildFixMutation(session.id, fix), {
              memberId: 'sam',
              at: AFTER_START,
            });
          }

          expect(getSuggestion()).toBeNull();
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

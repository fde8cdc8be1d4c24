import { listPlayerIds, meetsPreconditions } from '@/lib/teams/assignments';
import { buildUndoMutations } from '@/lib/teams/undo';
import { reduceTeams } from '@/sync/reducers/teams';
import {
  BEFORE_START,
  buildCoachMutation,
  buildMergeMutation,
  buildMoveMutation,
  buildPublication,
  buildReplaceMutation,
  buildSession,
  buildTeam,
} from '@tests/lib/factories';

const teams = [buildTeam('blue', ['ana', 'ben'], { coachId: 'sam' }), buildTeam('red', ['cai'])];

function applyMutations(session, mutations) {
  return mutations.reduce(
    (result, mutation) => reduceTeams(result, mutation, { memberId: 'sam', at: BEFORE_START }),
    session,
  );
}

function applyAndUndo(session, mutation) {
  const changedSession = applyMutations(session, [mutation]);
  return applyMutations(
    changedSession,
    buildUndoMutations(mutation, session, changedSession.teams),
  );
}

function summarizeTeam(team) {
  return { ...team, players: listPlayerIds(team).sort() };
}

describe('buildUndoMutations', () => {
  it.each([
    ['a move', buildMoveMutation(['ana', 'blue', 'red'])],
    ['a swap', buildMoveMutation(['ana', 'blue', 'red'], ['cai', 'red', 'blue'])],
    ['the assignment of a walk-up', buildMoveMutation(['dev', null, 'red'])],
    ['a change of coach', buildCoachMutation('blue', 'jo')],
    ['a first coach', buildCoachMutation('red', 'jo')],
    ['a merge', buildMergeMutation('blue', 'red')],
    ['a regeneration', buildReplaceMutation([buildTeam('green', ['ana', 'cai'])], teams)],
  ])('restores the teams after %s', (_change, mutation) => {
    const session = applyAndUndo(buildSession({ teams }), mutation);

    expect(session.teams.map(summarizeTeam)).toEqual(teams.map(summarizeTeam));
  });

  it.each([true, false])('restores teamsPublished to %s after a merge', (teamsPublished) => {
    const session = applyAndUndo(
      buildSession({ teams, teamsPublished }),
      buildMergeMutation('blue', 'red'),
    );

    expect(session.teamsPublished).toBe(teamsPublished);
  });

  it('conflicts with a move made after the merge that it reverts', () => {
    const session = buildSession({ teams });
    const merge = buildMergeMutation('blue', 'red');
    const mergedSession = applyMutations(session, [merge]);
    const [restoration] = buildUndoMutations(merge, session, mergedSession.teams);

    const laterSession = applyMutations(mergedSession, [buildMoveMutation(['dev', null, 'red'])]);

    expect(meetsPreconditions(restoration!, laterSession.teams)).toBe(false);
  });

  it('cannot undo the first generation', () => {
    expect(buildUndoMutations(buildReplaceMutation(teams), buildSession(), teams)).toEqual([]);
  });

  it('cannot undo publishing', () => {
    expect(
      buildUndoMutations(buildPublication('blue', 'red'), buildSession({ teams }), teams),
    ).toEqual([]);
  });
});

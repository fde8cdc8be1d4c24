import { listMovesByOthers } from '@/lib/teams/move-notices';
import { reduceTeams } from '@/sync/reducers/teams';
import {
  AFTER_START,
  BEFORE_START,
  buildMergeMutation,
  buildMoveMutation,
  buildReplaceMutation,
  buildSession,
  buildTeam,
} from '@tests/lib/factories';

const session = buildSession({
  teams: [buildTeam('blue', ['ana']), buildTeam('red', ['ben'])],
  teamsUpdatedByMemberId: 'jo',
  teamsUpdatedAt: BEFORE_START,
});

function listNoticesForSam(mutation, memberId) {
  return listMovesByOthers(
    session,
    reduceTeams(session, mutation, { memberId, at: AFTER_START }),
    'sam',
  );
}

describe('listMovesByOthers', () => {
  it.each([
    ['a move', buildMoveMutation(['ana', 'blue', 'red']), 'ana', 'red'],
    ['an added player', buildMoveMutation(['cai', null, 'red']), 'cai', 'red'],
    ['an unassigned player', buildMoveMutation(['ana', 'blue', null]), 'ana', null],
    ['the players of a merged team', buildMergeMutation('red', 'blue'), 'ben', 'blue'],
  ])('reports %s with the author', (_change, mutation, playerId, teamName) => {
    expect(listNoticesForSam(mutation, 'jo')).toEqual([
      { sessionId: session.id, playerId, teamName, memberId: 'jo' },
    ]);
  });

  it("ignores the member's own move", () => {
    expect(listNoticesForSam(buildMoveMutation(['ana', 'blue', 'red']), 'sam')).toEqual([]);
  });

  it('ignores players who keep their color in a regeneration', () => {
    const teams = session.teams.map((team) => ({ ...team, id: `new-${team.id}` }));

    expect(listNoticesForSam(buildReplaceMutation(teams, session.teams), 'jo')).toEqual([]);
  });

  it('ignores the first generation', () => {
    expect(listMovesByOthers(buildSession(), session, 'sam')).toEqual([]);
  });

  it('ignores a player who was deleted from the roster', () => {
    const nextSession = { ...session, teams: [buildTeam('blue'), buildTeam('red', ['ben'])] };

    expect(listMovesByOthers(session, nextSession, 'sam')).toEqual([]);
  });
});

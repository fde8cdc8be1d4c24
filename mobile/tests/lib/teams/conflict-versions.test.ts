import { compareConflictVersions } from '@/lib/teams/conflict-versions';
import {
  AFTER_START,
  BEFORE_START,
  buildConflict,
  buildMoveMutation,
  buildReplaceMutation,
  buildSession,
  buildTeam,
} from '@tests/lib/factories';

const moveOfAna = buildMoveMutation(['ana', 'blue', 'red']);
const teamsAfterMoveByJo = [
  buildTeam('blue'),
  buildTeam('red', ['ben']),
  buildTeam('yellow', [], {
    players: [{ playerId: 'ana', updatedByMemberId: 'jo', updatedAt: '2027-01-16T09:55:00Z' }],
  }),
];

function compareVersions(remoteTeams, mutation, ...laterMutations) {
  return compareConflictVersions(
    [buildConflict(mutation), ...laterMutations.map(buildConflict)],
    buildSession({
      teams: remoteTeams,
      teamsUpdatedByMemberId: 'sam',
      teamsUpdatedAt: AFTER_START,
    }),
  );
}

describe('compareConflictVersions', () => {
  it('shows both teams of a player whom another coach moved', () => {
    expect(compareVersions(teamsAfterMoveByJo, moveOfAna)).toEqual({
      cause: 'playerMoved',
      playerId: 'ana',
      remoteMemberId: 'jo',
      remote: { at: '2027-01-16T09:55:00Z', teams: [{ name: 'yellow' }] },
      local: { at: BEFORE_START, teams: [{ name: 'red' }] },
    });
  });

  it('shows the last of several local moves', () => {
    const { local } = compareVersions(
      teamsAfterMoveByJo,
      moveOfAna,
      buildMoveMutation(['ana', 'red', 'blue']),
    );

    expect(local.teams).toEqual([{ name: 'blue' }]);
  });

  it('names the player of a swap whose move conflicts', () => {
    const swap = buildMoveMutation(['ben', 'red', 'blue'], ['ana', 'blue', 'red']);

    expect(compareVersions(teamsAfterMoveByJo, swap).playerId).toBe('ana');
  });

  it('reports a move into a team that was merged away', () => {
    const remoteTeams = [buildTeam('blue', ['ana']), buildTeam('yellow', ['ben'])];

    expect(compareVersions(remoteTeams, moveOfAna)).toMatchObject({
      cause: 'teamRemoved',
      remoteMemberId: 'sam',
      remote: { at: AFTER_START, teams: [{ name: 'blue' }] },
      local: { teams: [{ name: 'red' }] },
    });
  });

  it('reports a regeneration as the cause when it left the player on the same color', () => {
    const remoteTeams = [
      buildTeam('blue', ['ana'], { id: 'new-blue' }),
      buildTeam('red', [], { id: 'new-red' }),
    ];

    expect(compareVersions(remoteTeams, moveOfAna).cause).toBe('teamsRebuilt');
  });

  it('shows both sets of team sizes when two coaches regenerated', () => {
    const remoteTeams = [buildTeam('blue', ['ana', 'ben']), buildTeam('red', ['cai'])];
    const regeneration = buildReplaceMutation([
      buildTeam('green', ['ana']),
      buildTeam('black', ['ben']),
    ]);

    expect(compareVersions(remoteTeams, regeneration)).toMatchObject({
      cause: 'teamsRebuilt',
      remoteMemberId: 'sam',
      remote: {
        teams: [
          { name: 'blue', playerCount: 2 },
          { name: 'red', playerCount: 1 },
        ],
      },
      local: {
        teams: [
          { name: 'green', playerCount: 1 },
          { name: 'black', playerCount: 1 },
        ],
      },
    });
  });
});

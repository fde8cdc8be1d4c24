import { groupConflicts, rebaseConflict } from '@/lib/teams/conflicts';
import {
  buildCoachMutation,
  buildConflict,
  buildMergeMutation,
  buildMoveMutation,
  buildPublication,
  buildReplaceMutation,
  buildTeam,
} from '@tests/lib/factories';

const moveOfAna = buildMoveMutation(['ana', 'blue', 'red']);
const moveOfBen = buildMoveMutation(['ben', 'red', 'blue']);
const localTeams = [buildTeam('blue', ['ana']), buildTeam('red', ['ben'])];
const regeneration = buildReplaceMutation(localTeams);

describe('groupConflicts', () => {
  function groupMutations(mutations) {
    return groupConflicts(mutations.map(buildConflict)).map((group) =>
      group.map((conflict) => conflict.payload),
    );
  }

  it.each([
    ['two moves of one player', [moveOfAna, buildMoveMutation(['ana', 'red', 'yellow'])]],
    [
      'a regeneration and the changes to its teams',
      [regeneration, moveOfAna, buildCoachMutation('red', 'jo'), buildPublication('blue', 'red')],
    ],
    ['a merge and a move into the merged team', [buildMergeMutation('yellow', 'red'), moveOfAna]],
    [
      'two coaches for one team',
      [buildCoachMutation('red', 'jo'), buildCoachMutation('red', 'sam')],
    ],
    [
      'unrelated moves and a later regeneration',
      [moveOfAna, moveOfBen, buildMoveMutation(['ana', 'red', null]), regeneration],
    ],
    [
      'two moves and a later swap of their players',
      [moveOfAna, moveOfBen, buildMoveMutation(['ana', 'red', 'blue'], ['ben', 'blue', 'red'])],
    ],
  ])('groups %s, in outbox order', (_description, mutations) => {
    expect(groupMutations(mutations)).toEqual([mutations]);
  });

  it.each([
    ['moves of different players', moveOfAna, moveOfBen],
    ['regenerations of different sessions', regeneration, { ...regeneration, sessionId: 'other' }],
    [
      'coaches for different teams',
      buildCoachMutation('blue', 'jo'),
      buildCoachMutation('red', 'sam'),
    ],
  ])('separates %s', (_description, first, second) => {
    expect(groupMutations([first, second])).toEqual([[first], [second]]);
  });
});

describe('rebaseConflict', () => {
  const regeneratedTeams = [
    buildTeam('blue', ['ana', 'ben'], { id: 'new-blue' }),
    buildTeam('red', [], { id: 'new-red' }),
  ];

  function rebaseMutation(mutation, teams, playerIds = ['ana', 'ben']) {
    return rebaseConflict(buildConflict(mutation), teams, new Set(playerIds));
  }

  it('starts a move from the team that the player is on now', () => {
    const teams = [buildTeam('blue'), buildTeam('red'), buildTeam('yellow', ['ana'])];

    expect(rebaseMutation(moveOfAna, teams)).toEqual(buildMoveMutation(['ana', 'yellow', 'red']));
  });

  it("replaces the other coach's teams when both regenerated", () => {
    expect(rebaseMutation(regeneration, regeneratedTeams)).toEqual(
      buildReplaceMutation(localTeams, regeneratedTeams),
    );
  });

  it.each([
    ['a move', moveOfAna, buildMoveMutation(['ana', 'new-blue', 'new-red'])],
    ['a merge', buildMergeMutation('red', 'blue'), buildMergeMutation('new-red', 'new-blue')],
    ['a coach', buildCoachMutation('red', 'jo'), buildCoachMutation('new-red', 'jo')],
    ['publishing', buildPublication('blue', 'red'), buildPublication('new-blue', 'new-red')],
  ])(
    'applies %s to the regenerated teams of the same color',
    (_description, mutation, expected) => {
      expect(rebaseMutation(mutation, regeneratedTeams)).toEqual(expected);
    },
  );

  it('leaves a deleted player out of a regeneration', () => {
    expect(rebaseMutation(regeneration, [], ['ana'])).toMatchObject({
      teams: [{ playerIds: ['ana'] }, { playerIds: [] }],
    });
  });

  it('returns null for a move into a team that was merged away', () => {
    expect(
      rebaseMutation(moveOfAna, [buildTeam('blue', ['ana']), buildTeam('yellow', ['ben'])]),
    ).toBeNull();
  });

  it('returns null for a move of a deleted player', () => {
    expect(
      rebaseMutation(moveOfAna, [buildTeam('blue'), buildTeam('red', ['ben'])], ['ben']),
    ).toBeNull();
  });

  it('returns null for publishing when the session has no teams', () => {
    expect(rebaseMutation(buildPublication('blue', 'red'), [])).toBeNull();
  });
});

import { meetsPreconditions } from '@/lib/teams/assignments';
import {
  buildCoachMutation,
  buildMergeMutation,
  buildMoveMutation,
  buildPublication,
  buildReplaceMutation,
  buildTeam,
} from '@tests/lib/factories';

describe('meetsPreconditions', () => {
  const teams = [buildTeam('blue', ['ana']), buildTeam('red', ['ben'])];

  it.each([
    ['a move from the current team', buildMoveMutation(['ana', 'blue', 'red'])],
    ['a move that is already made', buildMoveMutation(['ana', 'red', 'blue'])],
    ['a move of an unassigned player', buildMoveMutation(['cai', null, 'red'])],
    ['a replacement of the current assignments', buildReplaceMutation([], teams)],
    ['a merge of existing teams', buildMergeMutation('blue', 'red')],
  ])('accepts %s', (_description, mutation) => {
    expect(meetsPreconditions(mutation, teams)).toBe(true);
  });

  it.each([
    ['a move from another team', buildMoveMutation(['ana', null, 'red'])],
    ['a move to a removed team', buildMoveMutation(['ana', 'blue', 'green'])],
    [
      'a swap with one stale move',
      buildMoveMutation(['ana', 'blue', 'red'], ['cai', 'red', 'blue']),
    ],
    [
      'a replacement that omits an assignment',
      buildReplaceMutation([], [buildTeam('blue', ['ana'])]),
    ],
    [
      'a replacement of other assignments',
      buildReplaceMutation([], [buildTeam('blue', ['ana', 'ben'])]),
    ],
    ['a merge into a removed team', buildMergeMutation('blue', 'green')],
    ['publishing a removed team', buildPublication('blue', 'green')],
    ['a coach for a removed team', buildCoachMutation('green', 'sam')],
  ])('rejects %s', (_description, mutation) => {
    expect(meetsPreconditions(mutation, teams)).toBe(false);
  });
});

import { groupByAttendance, listExpectedPlayers } from '@/lib/attendance';

import { buildSessionWithRoster, listIds } from './factories';

const { session, roster } = buildSessionWithRoster({
  unassigned: [
    { id: 'ana', answer: 'no', state: 'arrived' },
    { id: 'ben', answer: 'yes', state: 'absent' },
    { id: 'cai', answer: 'no', state: 'unmarked' },
    { id: 'dev', answer: 'pending' },
  ],
});

describe('groupByAttendance', () => {
  it('groups players by mark, with a cleared mark as unmarked', () => {
    expect(groupByAttendance(roster.players, session.attendance)).toMatchObject({
      arrived: [{ id: 'ana' }],
      absent: [{ id: 'ben' }],
      unmarked: [{ id: 'cai' }, { id: 'dev' }],
    });
  });
});

describe('listExpectedPlayers', () => {
  it('uses the mark, and the answer only for an unmarked player', () => {
    expect(listIds(listExpectedPlayers(roster.players, session, ['yes', 'pending']))).toEqual([
      'ana',
      'dev',
    ]);
  });
});

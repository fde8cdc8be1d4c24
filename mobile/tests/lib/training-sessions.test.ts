import { ROLES } from '@/lib/roles';
import {
  canAnswer,
  canEditSession,
  canManageSession,
  findNextSession,
  getWeekGroup,
  isUpcoming,
} from '@/lib/training-sessions';

import { AFTER_START, BEFORE_START, buildSession, SESSION_START } from './factories';

describe('findNextSession', () => {
  const saturday = buildSession({ id: 'saturday', startsAt: '2027-01-16T10:00' });
  const tuesday = buildSession({ id: 'tuesday', startsAt: '2027-01-19T18:00' });

  it.each([
    ['2027-01-15T12:00', 'saturday'],
    ['2027-01-16T23:59', 'saturday'],
    ['2027-01-17T00:00', 'tuesday'],
    ['2027-01-20T00:00', undefined],
  ])('at %s returns %s', (now, sessionId) => {
    expect(findNextSession([tuesday, saturday], Date.parse(now))?.id).toBe(sessionId);
  });

  it.each(['cancelled', 'ended'] as const)('skips a session that is %s', (status) => {
    expect(findNextSession([{ ...saturday, status }, tuesday], Date.parse(BEFORE_START))).toBe(
      tuesday,
    );
  });

  it('prefers a live session to an earlier planned one', () => {
    const liveSession = buildSession({ startsAt: '2027-01-16T14:00', status: 'live' });

    expect(findNextSession([saturday, liveSession], Date.parse('2027-01-16T14:10'))).toBe(
      liveSession,
    );
  });

  it('prefers the later of two live sessions', () => {
    const [morning, afternoon] = ['2027-01-16T10:00', '2027-01-16T14:00'].map((startsAt) =>
      buildSession({ startsAt, status: 'live' }),
    );

    expect(findNextSession([morning, afternoon], Date.parse('2027-01-16T14:10'))).toBe(afternoon);
  });
});

describe('isUpcoming', () => {
  it('keeps a cancelled session listed', () => {
    expect(isUpcoming(buildSession({ status: 'cancelled' }), Date.parse(BEFORE_START))).toBe(true);
  });
});

describe.each([
  {
    status: 'planned',
    editors: ['admin', 'head_coach', 'coach'],
    managers: ['admin', 'head_coach'],
  },
  { status: 'live', editors: ['admin', 'head_coach', 'coach'], managers: ['admin', 'head_coach'] },
  { status: 'ended', editors: ['admin'], managers: ['admin'] },
  { status: 'cancelled', editors: [], managers: [] },
] as const)('a session that is $status', ({ status, editors, managers }) => {
  const session = buildSession({ status });

  it(`can be edited by [${editors.join(', ')}]`, () => {
    expect(ROLES.filter((role) => canEditSession(session, role))).toEqual(editors);
  });

  it(`can be managed by [${managers.join(', ')}]`, () => {
    expect(ROLES.filter((role) => canManageSession(session, role))).toEqual(managers);
  });
});

describe('canAnswer for a 10:00 session', () => {
  it.each([
    [true, 'family', 'planned', BEFORE_START],
    [false, 'family', 'planned', SESSION_START],
    [false, 'family', 'live', BEFORE_START],
    [false, 'family', 'cancelled', BEFORE_START],
    [true, 'coach', 'live', AFTER_START],
    [false, 'coach', 'ended', AFTER_START],
  ] as const)('returns %s for role %s and status %s at %s', (expected, role, status, now) => {
    expect(canAnswer(buildSession({ status }), role, Date.parse(now))).toBe(expected);
  });
});

describe('getWeekGroup on Saturday 16 January', () => {
  it.each([
    ['2027-01-17T10:00', 'thisWeek'],
    ['2027-01-18T10:00', 'nextWeek'],
    ['2027-01-25T10:00', 'laterThisMonth'],
    ['2027-02-01T10:00', 'later'],
  ])('puts %s in %s', (startsAt, group) => {
    expect(getWeekGroup(buildSession({ startsAt }), Date.parse('2027-01-16T09:00'))).toBe(group);
  });
});

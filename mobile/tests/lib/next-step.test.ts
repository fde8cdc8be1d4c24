import { getNextStep } from '@/lib/next-step';
import { buildBoard } from '@/lib/teams/board';

import { BEFORE_START, buildSessionWithRoster, buildTeam } from './factories';

function getStepForSam({ role, lineup, changes = {}, now = BEFORE_START }) {
  const { session: plannedSession, roster } = buildSessionWithRoster(lineup);
  const session = { ...plannedSession, ...changes };
  return getNextStep({
    session,
    board: buildBoard(session, roster),
    role,
    memberId: 'sam',
    nowMs: Date.parse(now),
  });
}

describe('getNextStep', () => {
  const twoTeams = { blue: [{ id: 'ana' }], red: [{ id: 'ben' }] };
  const twoConfirmed = { unassigned: [{ answer: 'yes' }, { answer: 'yes' }] };

  it('asks a head coach to build teams once two players are confirmed', () => {
    expect(getStepForSam({ role: 'head_coach', lineup: twoConfirmed })).toBe('buildTeams');
  });

  it('shows a head coach the responses while too few are confirmed', () => {
    const lineup = { unassigned: [{ answer: 'yes' }, { answer: 'pending' }] };

    expect(getStepForSam({ role: 'head_coach', lineup, now: '2027-01-14T10:00' })).toBe(
      'seeResponses',
    );
  });

  it('asks a head coach to publish draft teams', () => {
    expect(getStepForSam({ role: 'head_coach', lineup: twoTeams })).toBe('publishTeams');
  });

  it('asks a head coach for attendance once the teams are published', () => {
    expect(
      getStepForSam({ role: 'head_coach', lineup: twoTeams, changes: { teamsPublished: true } }),
    ).toBe('takeAttendance');
  });

  it.each([
    ['seeResponses', '2027-01-15T23:00', '2027-01-16T10:00'],
    ['takeAttendance', '2027-01-16T06:00', '2027-01-16T10:00'],
    ['takeAttendance', '2027-01-15T23:00', '2027-01-16T00:30'],
  ])('gives a coach %s at %s for a session at %s', (step, now, startsAt) => {
    expect(getStepForSam({ role: 'coach', lineup: twoConfirmed, changes: { startsAt }, now })).toBe(
      step,
    );
  });

  it.each([
    ['takeAttendance', 'unmarked'],
    ['followLive', 'arrived'],
  ])("gives %s in a live session when the coach's player is %s", (step, state) => {
    const lineup = { blue: [{ id: 'ana', state }] };
    const changes = { status: 'live', teams: [buildTeam('blue', ['ana'], { coachId: 'sam' })] };

    expect(getStepForSam({ role: 'coach', lineup, changes })).toBe(step);
  });
});

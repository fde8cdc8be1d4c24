import {
  findNextBlock,
  findRunningBlock,
  formatDuration,
  getBlockEndMs,
  getBlockTiming,
} from '@/lib/block-timing';

import { AFTER_START, buildBlock, buildSession, SESSION_START } from './factories';

describe('the blocks of a session', () => {
  const blocks = [
    buildBlock({ title: 'Warm-up', startedAt: SESSION_START, endedAt: AFTER_START }),
    buildBlock({ title: 'Rucks', startedAt: AFTER_START }),
    buildBlock({ title: 'Match' }),
    buildBlock({ title: 'Cool-down' }),
  ];

  it('has the started, unended block as the running one', () => {
    expect(findRunningBlock(buildSession({ status: 'live', blocks }))?.title).toBe('Rucks');
  });

  it('has no running block unless the session is live', () => {
    expect(findRunningBlock(buildSession({ status: 'cancelled', blocks }))).toBeUndefined();
  });

  it('has the first unstarted block as the next one', () => {
    expect(findNextBlock(buildSession({ status: 'live', blocks }))?.title).toBe('Match');
  });
});

describe('a 10-minute block started at 10:00', () => {
  const block = { ...buildBlock({ minutes: 10 }), startedAt: '2027-01-16T10:00:00Z' };

  it.each([
    ['09:59:50', { elapsedSeconds: 0, remainingSeconds: 600, progress: 0 }],
    ['10:02:30.900', { elapsedSeconds: 150, remainingSeconds: 450, progress: 0.25 }],
    ['10:10:00', { elapsedSeconds: 600, remainingSeconds: 0, progress: 1 }],
    ['10:11:05', { elapsedSeconds: 665, remainingSeconds: -65, progress: 1 }],
  ])('at %s has the timing %j', (time, timing) => {
    expect(getBlockTiming(block, Date.parse(`2027-01-16T${time}Z`))).toEqual(timing);
  });

  it('ends at 10:10', () => {
    expect(getBlockEndMs(block)).toBe(Date.parse('2027-01-16T10:10:00Z'));
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [425, '7:05'],
    [-425, '7:05'],
    [5400, '90:00'],
  ])('formats %i seconds as %s', (seconds, text) => {
    expect(formatDuration(seconds)).toBe(text);
  });
});

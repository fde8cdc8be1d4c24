// Jest runs in Europe/London, whose clocks go back on 31 October 2027.
import {
  buildSeriesUpdates,
  getNextWeeklyStart,
  listFollowingSessions,
  listWeeklyStarts,
  MAX_SERIES_LENGTH,
} from '@/lib/series';

import { buildSession, generateId, listIds } from './factories';

const TUESDAY = 2;
const SATURDAY = 6;

describe('listWeeklyStarts', () => {
  it('starts every session at 10:00 local time across the October clock change', () => {
    const starts = listWeeklyStarts(
      new Date('2027-10-23T10:00'),
      [SATURDAY],
      new Date('2027-11-06T00:00'),
    );

    expect(starts).toEqual([
      new Date('2027-10-23T10:00+01:00'),
      new Date('2027-10-30T10:00+01:00'),
      new Date('2027-11-06T10:00+00:00'),
    ]);
  });

  it('lists each chosen weekday up to and including the last day', () => {
    const starts = listWeeklyStarts(
      new Date('2027-01-15T18:00'),
      [TUESDAY, SATURDAY],
      new Date('2027-01-26T00:00'),
    );

    expect(starts.map((start) => start.getDate())).toEqual([16, 19, 23, 26]);
  });

  it('is empty when the last day precedes the first start', () => {
    expect(
      listWeeklyStarts(new Date('2027-01-16T10:00'), [SATURDAY], new Date('2027-01-02')),
    ).toEqual([]);
  });

  it('stops one past the maximum length', () => {
    expect(
      listWeeklyStarts(new Date('2027-01-16T10:00'), [SATURDAY], new Date('2999-01-01')),
    ).toHaveLength(MAX_SERIES_LENGTH + 1);
  });
});

describe('getNextWeeklyStart', () => {
  it('returns the first future week at the same local time', () => {
    const start = getNextWeeklyStart(
      new Date('2027-10-16T10:00+01:00'),
      Date.parse('2027-11-02T12:00Z'),
    );

    expect(start).toEqual(new Date('2027-11-06T10:00+00:00'));
  });
});

describe('listFollowingSessions', () => {
  it('lists the later planned sessions of the same series', () => {
    const session = buildSession({ seriesId: 'term', startsAt: '2027-01-16T10:00Z' });
    const sessions = [
      buildSession({ id: 'earlier', seriesId: 'term', startsAt: '2027-01-09T10:00Z' }),
      session,
      buildSession({ id: 'later', seriesId: 'term', startsAt: '2027-01-23T10:00Z' }),
      buildSession({ seriesId: 'term', startsAt: '2027-01-30T10:00Z', status: 'cancelled' }),
      buildSession({ seriesId: 'camp', startsAt: '2027-02-06T10:00Z' }),
    ];

    expect(listIds(listFollowingSessions(sessions, session))).toEqual(['later']);
  });

  it('is empty for a session outside a series', () => {
    const laterSession = buildSession({ seriesId: null, startsAt: '2027-01-23T10:00Z' });

    expect(listFollowingSessions([laterSession], buildSession({ seriesId: null }))).toEqual([]);
  });
});

describe('buildSeriesUpdates', () => {
  const session = buildSession({ id: 'saturday', startsAt: '2027-10-23T10:00+01:00' });
  const followingSessions = [
    buildSession({ id: 'tuesday', startsAt: '2027-11-02T18:00Z' }),
    buildSession({ id: 'later-saturday', startsAt: '2027-11-06T10:00Z' }),
  ];

  it('applies a new location to this session and the following ones', () => {
    const changes = { location: 'Pitch 2' };

    expect(buildSeriesUpdates(session, followingSessions, changes, generateId)).toEqual([
      { sessionId: 'saturday', changes },
      { sessionId: 'tuesday', changes },
      { sessionId: 'later-saturday', changes },
    ]);
  });

  it.each([
    [
      'a new local time to every weekday',
      '2027-10-23T11:30+01:00',
      ['2027-11-02T11:30:00.000Z', '2027-11-06T11:30:00.000Z'],
    ],
    [
      'a new day only to the same weekday',
      '2027-10-24T10:00+01:00',
      ['2027-11-02T18:00:00.000Z', '2027-11-07T10:00:00.000Z'],
    ],
  ])('applies %s', (_change, startsAt, followingStarts) => {
    const updates = buildSeriesUpdates(session, followingSessions, { startsAt }, generateId);

    expect(updates.map(({ changes }) => changes.startsAt)).toEqual([startsAt, ...followingStarts]);
  });

  it("gives each session's copy of a block its own id", () => {
    const blocks = [{ id: 'block', title: 'Rucks', minutes: 15 }];

    const updates = buildSeriesUpdates(session, followingSessions, { blocks }, generateId);

    expect(new Set(updates.flatMap(({ changes }) => listIds(changes.blocks ?? []))).size).toBe(3);
  });
});

import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { set } from 'date-fns/set';

import type { TrainingSession, TrainingSessionChanges, TrainingSessionUpdate } from '@/api/schema';

import { sortByStart } from './training-sessions';

export const MAX_SERIES_LENGTH = 160;
const DAYS_PER_WEEK = 7;

/** Returns the calendar day of `day` at the local clock time of `time`. */
export function combineDayAndTime(day: Date, time: Date): Date {
  return set(day, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}

/**
 * Returns each start from `firstStart` to `lastDay` on `weekdays` (0 is Sunday), at the same local
 * time across clock changes. It stops one past MAX_SERIES_LENGTH, which the caller refuses.
 */
export function listWeeklyStarts(
  firstStart: Date,
  weekdays: readonly number[],
  lastDay: Date,
): Date[] {
  const dayCount = Math.min(
    differenceInCalendarDays(lastDay, firstStart) + 1,
    (MAX_SERIES_LENGTH + 1) * DAYS_PER_WEEK,
  );
  return Array.from({ length: dayCount }, (_, dayOffset) => addDays(firstStart, dayOffset))
    .filter((start) => weekdays.includes(start.getDay()))
    .slice(0, MAX_SERIES_LENGTH + 1);
}

/** Returns the first weekly repetition of `lastStart` after `nowMs`. */
export function getNextWeeklyStart(lastStart: Date, nowMs: number): Date {
  let start = addDays(lastStart, DAYS_PER_WEEK);
  while (start.getTime() <= nowMs) start = addDays(start, DAYS_PER_WEEK);
  return start;
}

/** Returns the later planned sessions of the series that `session` belongs to. */
export function listFollowingSessions(
  sessions: readonly TrainingSession[],
  session: TrainingSession,
): TrainingSession[] {
  if (session.seriesId === null) return [];
  return sortByStart(sessions).filter(
    (other) =>
      other.seriesId === session.seriesId &&
      other.status === 'planned' &&
      Date.parse(other.startsAt) > Date.parse(session.startsAt),
  );
}

/**
 * Returns the start of a following session after its series' session moved from `previous` to
 * `next`. A new time applies to every weekday, and a new day only to the weekday that moved.
 */
function shiftStart(start: Date, previous: Date, next: Date): Date {
  const dayOffset =
    start.getDay() === previous.getDay() ? differenceInCalendarDays(next, previous) : 0;
  const hasNewTime =
    next.getHours() !== previous.getHours() || next.getMinutes() !== previous.getMinutes();
  return combineDayAndTime(addDays(start, dayOffset), hasNewTime ? next : start);
}

/** Returns the updates that apply `changes` to `session` and to `followingSessions`. */
export function buildSeriesUpdates(
  session: TrainingSession,
  followingSessions: readonly TrainingSession[],
  changes: TrainingSessionChanges,
  generateId: () => string,
): TrainingSessionUpdate[] {
  const followingUpdates = followingSessions.map(({ id, startsAt }) => {
    const ownChanges = { ...changes };
    if (changes.startsAt !== undefined) {
      const start = shiftStart(
        new Date(startsAt),
        new Date(session.startsAt),
        new Date(changes.startsAt),
      );
      ownChanges.startsAt = start.toISOString();
    }
    if (changes.blocks !== undefined) {
      ownChanges.blocks = changes.blocks.map((block) => ({ ...block, id: generateId() }));
    }
    return { sessionId: id, changes: ownChanges };
  });
  return [{ sessionId: session.id, changes }, ...followingUpdates];
}

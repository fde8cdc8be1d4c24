import { millisecondsInHour } from 'date-fns/constants';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfDay } from 'date-fns/startOfDay';

import type { Role, TrainingSession } from '@/api/schema';

import { sortBy, sumBy } from './collections';
import { isAdmin, isManager, isStaff } from './roles';

const ARRIVAL_WINDOW_MS = 2 * millisecondsInHour;

export type WeekGroup = 'thisWeek' | 'nextWeek' | 'laterThisMonth' | 'later';

export function sortByStart<Session extends { startsAt: string }>(
  sessions: readonly Session[],
): Session[] {
  return sortBy(sessions, (session) => Date.parse(session.startsAt));
}

export function isOpen({ status }: Pick<TrainingSession, 'status'>): boolean {
  return status === 'planned' || status === 'live';
}

/** A session stays upcoming until it ends or its day does. */
export function isUpcoming(session: TrainingSession, nowMs: number): boolean {
  return session.status !== 'ended' && Date.parse(session.startsAt) >= startOfDay(nowMs).getTime();
}

/** Returns whether the session has started or starts within two hours. */
export function isImminent(session: TrainingSession, nowMs: number): boolean {
  return Date.parse(session.startsAt) - nowMs < ARRIVAL_WINDOW_MS;
}

/** Returns the latest live session: an earlier one was not ended. */
export function findLiveSession(sessions: readonly TrainingSession[]): TrainingSession | undefined {
  return sortByStart(sessions.filter(({ status }) => status === 'live')).at(-1);
}

export function findNextSession(
  sessions: readonly TrainingSession[],
  nowMs: number,
): TrainingSession | undefined {
  const candidates = sortByStart(sessions).filter(
    (session) => isOpen(session) && isUpcoming(session, nowMs),
  );
  return findLiveSession(candidates) ?? candidates[0];
}

/** Returns whether the session accepts attendance, team changes and answers from staff. */
export function canEditSession(session: Pick<TrainingSession, 'status'>, role: Role): boolean {
  return isOpen(session) ? isStaff(role) : session.status === 'ended' && isAdmin(role);
}

/** Returns whether `role` can edit the session itself, build its teams and run its blocks. */
export function canManageSession(session: TrainingSession, role: Role): boolean {
  return isManager(role) && canEditSession(session, role);
}

export function isOpenToFamilies(session: TrainingSession, nowMs: number): boolean {
  return session.status === 'planned' && nowMs < Date.parse(session.startsAt);
}

export function canAnswer(session: TrainingSession, role: Role, nowMs: number): boolean {
  return canEditSession(session, role) || isOpenToFamilies(session, nowMs);
}

export function sumMinutes(blocks: readonly { minutes: number }[]): number {
  return sumBy(blocks, (block) => block.minutes);
}

export function getWeekGroup(session: TrainingSession, nowMs: number): WeekGroup {
  const weekCount = differenceInCalendarISOWeeks(session.startsAt, nowMs);
  if (weekCount <= 0) return 'thisWeek';
  if (weekCount === 1) return 'nextWeek';
  return isSameMonth(session.startsAt, nowMs) ? 'laterThisMonth' : 'later';
}

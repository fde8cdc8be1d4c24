import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { set } from 'date-fns/set';

import type { NewTrainingSession, TrainingSession } from '@/api/schema';
import { getNextWeeklyStart, listWeeklyStarts } from '@/lib/series';

const DEFAULT_START_TIME = { hours: 18, minutes: 0, seconds: 0, milliseconds: 0 };
const DEFAULT_SERIES_WEEKS = 12;

export interface BlockValues {
  /** `useFieldArray` reserves `id`. */
  blockId: string;
  title: string;
  minutes: string;
  hasStarted: boolean;
}

export interface SessionValues {
  startsAt: Date;
  location: string;
  blocks: BlockValues[];
  isWeekly: boolean;
  weekdays: number[];
  lastDay: Date;
}

export function getRepeatDefaults(startsAt: Date): Pick<SessionValues, 'weekdays' | 'lastDay'> {
  return {
    weekdays: [startsAt.getDay()],
    lastDay: addDays(addWeeks(startsAt, DEFAULT_SERIES_WEEKS), -1),
  };
}

export function buildSessionValues(
  session: TrainingSession | undefined,
  startsAt: Date,
): SessionValues {
  return {
    startsAt,
    location: session?.location ?? '',
    blocks: (session?.blocks ?? []).map((block) => ({
      blockId: block.id,
      title: block.title,
      minutes: String(block.minutes),
      hasStarted: block.startedAt !== null,
    })),
    isWeekly: false,
    ...getRepeatDefaults(startsAt),
  };
}

/** A new session starts from the last one's weekday, time, location and blocks. */
export function buildNewSessionValues(
  lastSession: TrainingSession | undefined,
  nowMs: number,
): SessionValues {
  const startsAt = lastSession
    ? getNextWeeklyStart(new Date(lastSession.startsAt), nowMs)
    : set(addDays(nowMs, 1), DEFAULT_START_TIME);
  const values = buildSessionValues(lastSession, startsAt);
  return { ...values, blocks: values.blocks.map((block) => ({ ...block, hasStarted: false })) };
}

export function listStarts({ startsAt, isWeekly, weekdays, lastDay }: SessionValues): Date[] {
  return isWeekly ? listWeeklyStarts(startsAt, weekdays, lastDay) : [startsAt];
}

export function parseSessionValues({
  startsAt,
  location,
  blocks,
}: SessionValues): Omit<NewTrainingSession, 'id'> {
  return {
    startsAt: startsAt.toISOString(),
    location: location.trim(),
    blocks: blocks.map((block) => ({
      id: block.blockId,
      title: block.title.trim(),
      minutes: Number(block.minutes),
    })),
  };
}

import { addMinutes } from 'date-fns/addMinutes';
import { secondsInMinute } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { Block, Roster, TrainingSession } from '@/api/schema';

export type RunningBlock = Block & { startedAt: string };

export interface BlockTiming {
  elapsedSeconds: number;
  /** Negative in overtime. */
  remainingSeconds: number;
  /** From 0 to 1. */
  progress: number;
}

function isRunning(block: Block): block is RunningBlock {
  return block.startedAt !== null && block.endedAt === null;
}

export function findRunningBlock(session: TrainingSession): RunningBlock | undefined {
  return session.status === 'live' ? session.blocks.find(isRunning) : undefined;
}

export function findNextBlock(session: TrainingSession): Block | undefined {
  return session.blocks.find((block) => block.startedAt === null);
}

export function getElapsedSeconds(startedAt: string, nowMs: number): number {
  return Math.max(0, differenceInSeconds(nowMs, startedAt));
}

export function getBlockEndMs(block: RunningBlock): number {
  return addMinutes(block.startedAt, block.minutes).getTime();
}

export function getBlockTiming(block: RunningBlock, nowMs: number): BlockTiming {
  const totalSeconds = block.minutes * secondsInMinute;
  const elapsedSeconds = getElapsedSeconds(block.startedAt, nowMs);
  return {
    elapsedSeconds,
    remainingSeconds: totalSeconds - elapsedSeconds,
    progress: Math.min(1, elapsedSeconds / totalSeconds),
  };
}

/** The head coach and the timekeeper get the alarm. In a division with no head coach, admins do. */
export function receivesBlockAlarm(
  roster: Roster,
  timekeeperId: string | null,
  memberId: string,
): boolean {
  const activeMembers = roster.members.filter((member) => member.status === 'active');
  const leadRole = activeMembers.some((member) => member.role === 'head_coach')
    ? 'head_coach'
    : 'admin';
  return (
    timekeeperId === memberId ||
    activeMembers.some(({ id, role }) => id === memberId && role === leadRole)
  );
}

/** Returns "7:05" for 425 or -425. */
export function formatDuration(seconds: number): string {
  const totalSeconds = Math.abs(seconds);
  const paddedSeconds = String(totalSeconds % secondsInMinute).padStart(2, '0');
  return `${Math.floor(totalSeconds / secondsInMinute)}:${paddedSeconds}`;
}

import type {
  AdvanceBlock,
  AssignDuty,
  Block,
  BlockPlan,
  CancelTrainingSessions,
  CreateTrainingSessions,
  EndTrainingSession,
  NewTrainingSession,
  SetAttendance,
  SetResponse,
  TrainingSession,
  UpdateTrainingSessions,
} from '@/api/schema';
import { findNextBlock, findRunningBlock } from '@/lib/block-timing';
import { findById } from '@/lib/collections';
import { isOpen } from '@/lib/training-sessions';

import { type Author, upsertUnlessSuperseded } from './shared';

type ScheduleMutation = CreateTrainingSessions | UpdateTrainingSessions | CancelTrainingSessions;
type SessionMutation = AdvanceBlock | EndTrainingSession | SetResponse | SetAttendance | AssignDuty;

function buildBlocks(plans: readonly BlockPlan[], currentBlocks: readonly Block[]): Block[] {
  return plans.map((plan, order) => ({
    startedAt: null,
    endedAt: null,
    ...findById(currentBlocks, plan.id),
    ...plan,
    order,
  }));
}

export function buildTrainingSession(
  newSession: NewTrainingSession,
  seriesId: string | null,
): TrainingSession {
  return {
    ...newSession,
    seriesId,
    status: 'planned',
    cancellationReason: null,
    startedAt: null,
    endedAt: null,
    refereeId: null,
    timekeeperId: null,
    teamsPublished: false,
    teamsUpdatedByMemberId: null,
    teamsUpdatedAt: null,
    lastRemindedAt: null,
    blocks: buildBlocks(newSession.blocks, []),
    responses: [],
    teams: [],
    attendance: [],
  };
}

export function reduceSchedule(
  sessions: readonly TrainingSession[],
  mutation: ScheduleMutation,
): TrainingSession[] {
  switch (mutation.kind) {
    case 'create_training_sessions': {
      const seriesId = mutation.sessions.length > 1 ? mutation.sessions[0]?.id : undefined;
      return [
        ...sessions,
        ...mutation.sessions.map((session) => buildTrainingSession(session, seriesId ?? null)),
      ];
    }
    case 'update_training_sessions':
      return sessions.map((session) => {
        const changes = mutation.updates.find((update) => update.sessionId === session.id)?.changes;
        if (changes === undefined) return session;
        return {
          ...session,
          ...changes,
          blocks: buildBlocks(changes.blocks ?? session.blocks, session.blocks),
        };
      });
    case 'cancel_training_sessions':
      return sessions.map((session) =>
        mutation.sessionIds.includes(session.id) && session.status !== 'cancelled'
          ? { ...session, status: 'cancelled', cancellationReason: mutation.reason }
          : session,
      );
  }
}

/** Returns `at`, or the running block's start if that is later. */
function getBlockEndTime(session: TrainingSession, at: string): string {
  const startedAt = findRunningBlock(session)?.startedAt ?? at;
  return Date.parse(at) < Date.parse(startedAt) ? startedAt : at;
}

function advanceBlock(
  session: TrainingSession,
  { fromBlockId, at }: AdvanceBlock,
): TrainingSession {
  const isCurrentStep =
    fromBlockId === null
      ? session.status === 'planned'
      : findRunningBlock(session)?.id === fromBlockId;
  if (!isCurrentStep) return session;
  const nextBlock = findNextBlock(session);
  const advancedAt = getBlockEndTime(session, at);
  const blocks = session.blocks.map((block) => {
    if (block.id === fromBlockId) return { ...block, endedAt: advancedAt };
    return block === nextBlock ? { ...block, startedAt: advancedAt } : block;
  });
  return { ...session, status: 'live', startedAt: session.startedAt ?? at, blocks };
}

function endSession(session: TrainingSession, at: string): TrainingSession {
  if (!isOpen(session)) return session;
  const runningBlock = findRunningBlock(session);
  const blocks = session.blocks.map((block) =>
    block === runningBlock ? { ...block, endedAt: getBlockEndTime(session, at) } : block,
  );
  return { ...session, status: 'ended', endedAt: at, blocks };
}

export function reduceTrainingSession(
  session: TrainingSession,
  mutation: SessionMutation,
  author: Author,
): TrainingSession {
  switch (mutation.kind) {
    case 'advance_block':
      return advanceBlock(session, mutation);
    case 'end_training_session':
      return endSession(session, mutation.at);
    case 'set_response': {
      const { playerId, answer, at } = mutation;
      const note = mutation.note === '' ? null : (mutation.note ?? null);
      const response = { playerId, answer, note, at, byMemberId: author.memberId };
      return { ...session, responses: upsertUnlessSuperseded(session.responses, response) };
    }
    case 'set_attendance': {
      const { playerId, state, at } = mutation;
      return {
        ...session,
        attendance: upsertUnlessSuperseded(session.attendance, { playerId, state, at }),
      };
    }
    case 'assign_duty':
      return mutation.duty === 'referee'
        ? { ...session, refereeId: mutation.memberId }
        : { ...session, timekeeperId: mutation.memberId };
  }
}

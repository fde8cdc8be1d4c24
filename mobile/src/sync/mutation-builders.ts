// Builders of the last-write-wins mutations, whose `at` must follow that of the visible value.
import type {
  Answer,
  AttendanceState,
  SetAttendance,
  SetResponse,
  SetTourResponse,
  Tour,
  TrainingSession,
} from '@/api/schema';
import { findById, findByPlayerId } from '@/lib/collections';

import { createTimestamp } from './clock';
import type { MemberSession } from './member-session';

/** Keeps the visible note unless `response` has one. */
export function buildSetResponse(
  { store }: MemberSession,
  session: TrainingSession,
  response: Pick<SetResponse, 'playerId' | 'answer' | 'note'>,
): SetResponse {
  const visibleResponse = findByPlayerId(session.responses, response.playerId);
  const at = createTimestamp(store, visibleResponse?.at);
  return {
    kind: 'set_response',
    sessionId: session.id,
    note: visibleResponse?.note ?? null,
    ...response,
    at,
  };
}

export function buildSetAttendance(
  { store, clientId }: MemberSession,
  sessionId: string,
  playerId: string,
  state: AttendanceState,
): SetAttendance {
  const session = findById(store.getState().view?.trainingSessions ?? [], sessionId);
  const at = createTimestamp(store, findByPlayerId(session?.attendance ?? [], playerId)?.at);
  return { kind: 'set_attendance', sessionId, playerId, state, at, clientId };
}

export function buildSetTourResponse(
  { store }: MemberSession,
  tour: Tour,
  playerId: string,
  answer: Answer,
): SetTourResponse {
  const at = createTimestamp(store, findByPlayerId(tour.responses, playerId)?.at);
  return { kind: 'set_tour_response', tourId: tour.id, playerId, answer, at };
}

import { isSameDay } from 'date-fns/isSameDay';

import type { Role, TrainingSession } from '@/api/schema';

import { isManager } from './roles';
import type { Board } from './teams/board';
import { MIN_TEAM_COUNT } from './teams/plan-teams';
import { isImminent } from './training-sessions';

export type NextStep =
  'buildTeams' | 'publishTeams' | 'takeAttendance' | 'followLive' | 'seeResponses';

interface NextStepInput {
  session: TrainingSession;
  board: Board;
  role: Role;
  memberId: string;
  nowMs: number;
}

/** Returns the action of Home's main button for a staff member. */
export function getNextStep({ session, board, role, memberId, nowMs }: NextStepInput): NextStep {
  if (session.status === 'live') {
    const ownTeam = board.teams.find((team) => team.coachId === memberId);
    return ownTeam !== undefined && ownTeam.unmarkedCount > 0 ? 'takeAttendance' : 'followLive';
  }
  if (isManager(role) && !session.teamsPublished) {
    if (board.teams.length > 0) return 'publishTeams';
    if (board.pool.length >= MIN_TEAM_COUNT) return 'buildTeams';
  }
  const canArrive = isSameDay(session.startsAt, nowMs) || isImminent(session, nowMs);
  return canArrive ? 'takeAttendance' : 'seeResponses';
}

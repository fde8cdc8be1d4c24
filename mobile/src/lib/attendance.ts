import type { Attendance, AttendanceState, Player, TrainingSession } from '@/api/schema';

import { indexByPlayerId } from './collections';
import type { ResponseGroup } from './responses';

export const NEXT_ATTENDANCE_STATE: Record<AttendanceState, AttendanceState> = {
  unmarked: 'arrived',
  arrived: 'absent',
  absent: 'unmarked',
};

export function groupByAttendance<Item extends { id: string }>(
  players: readonly Item[],
  attendance: readonly Attendance[],
): Record<AttendanceState, Item[]> {
  const markByPlayerId = indexByPlayerId(attendance);
  const groups: Record<AttendanceState, Item[]> = { arrived: [], absent: [], unmarked: [] };
  for (const player of players) {
    groups[markByPlayerId.get(player.id)?.state ?? 'unmarked'].push(player);
  }
  return groups;
}

/** Returns the active players who arrived, or are unmarked with an answer in `responseGroups`. */
export function listExpectedPlayers<Item extends Player>(
  players: readonly Item[],
  session: Pick<TrainingSession, 'responses' | 'attendance'>,
  responseGroups: readonly ResponseGroup[],
): Item[] {
  const responseByPlayerId = indexByPlayerId(session.responses);
  const markByPlayerId = indexByPlayerId(session.attendance);
  return players.filter((player) => {
    if (!player.active) return false;
    const state = markByPlayerId.get(player.id)?.state ?? 'unmarked';
    if (state !== 'unmarked') return state === 'arrived';
    return responseGroups.includes(responseByPlayerId.get(player.id)?.answer ?? 'pending');
  });
}

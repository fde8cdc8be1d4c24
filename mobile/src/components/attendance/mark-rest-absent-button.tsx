import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceState, Player } from '@/api/schema';
import { Button } from '@/components/ui/button';
import {
  selectDivisionData,
  selectTrainingSession,
  useTrainingSession,
} from '@/hooks/use-division-data';
import { useMemberSession } from '@/hooks/use-member-session';
import { useSubmitMutations } from '@/hooks/use-submit-mutations';
import { useShowToast } from '@/hooks/use-toast';
import { groupByAttendance } from '@/lib/attendance';
import { buildSetAttendance } from '@/sync/mutation-builders';

export function MarkRestAbsentButton({
  sessionId,
  players,
}: {
  sessionId: string;
  players: readonly Player[];
}): ReactNode {
  const { t } = useTranslation();
  const memberSession = useMemberSession();
  const submitMutations = useSubmitMutations();
  const showToast = useShowToast();
  const { unmarked } = groupByAttendance(players, useTrainingSession(sessionId).attendance);
  if (unmarked.length === 0) return null;

  function markPlayers(targets: readonly Player[], state: AttendanceState): Promise<boolean> {
    return submitMutations(
      ...targets.map((player) => buildSetAttendance(memberSession, sessionId, player.id, state)),
    );
  }

  /** Skips a player who has been marked arrived in the meantime. */
  function undoMarks(): void {
    const { attendance } = selectTrainingSession(
      selectDivisionData(memberSession.store.getState()),
      sessionId,
    );
    void markPlayers(groupByAttendance(unmarked, attendance).absent, 'unmarked');
  }

  async function markRestAbsent(): Promise<void> {
    if (!(await markPlayers(unmarked, 'absent'))) return;
    showToast({
      message: t('attendance.markedAbsent', { count: unmarked.length }),
      action: { label: t('common.undo'), onPress: undoMarks },
    });
  }

  return (
    <Button
      label={t('attendance.markRestAbsent')}
      icon="close"
      tone="danger"
      onPress={() => void markRestAbsent()}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Player } from '@/api/schema';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { CONTROL_HEIGHT, SPACING } from '@/constants/theme';
import { selectTrainingSession, useDivisionData } from '@/hooks/use-division-data';
import { useFormatter } from '@/hooks/use-formatter';
import { useMarkAttendance } from '@/hooks/use-mark-attendance';
import { NEXT_ATTENDANCE_STATE } from '@/lib/attendance';
import { findByPlayerId } from '@/lib/collections';
import { hasHealthNotes } from '@/lib/roster';
import { joinDetails } from '@/lib/text';

import { AttendanceMark } from './attendance-mark';

interface AttendanceRowProps {
  sessionId: string;
  player: Player;
  isEditable: boolean;
  onOpenCard: (playerId: string) => void;
}

export function AttendanceRow({
  sessionId,
  player,
  isEditable,
  onOpenCard,
}: AttendanceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const markAttendance = useMarkAttendance(sessionId);
  const mark = useDivisionData((data) =>
    findByPlayerId(selectTrainingSession(data, sessionId).attendance, player.id),
  );
  const answer = useDivisionData(
    (data) => findByPlayerId(selectTrainingSession(data, sessionId).responses, player.id)?.answer,
  );
  const healthRecords = useDivisionData((data) => data.roster.healthRecords);
  const state = mark?.state ?? 'unmarked';
  const stateLabel = t(`attendance.states.${state}`);
  return (
    <Row gap="xs" style={styles.container}>
      <ListRow
        aria-label={`${player.name}: ${stateLabel}`}
        accessibilityHint={t(`attendance.hints.${NEXT_ATTENDANCE_STATE[state]}`)}
        title={player.name}
        subtitle={joinDetails(
          mark?.state === 'arrived' ? `${stateLabel} ${formatTime(mark.at)}` : stateLabel,
          state === 'unmarked' && answer === 'no'
            ? t('responses.answers.session.no')
            : player.position,
        )}
        subtitleLineCount={1}
        leading={<AttendanceMark state={state} size={36} />}
        hasChevron={false}
        disabled={!isEditable}
        onPress={() => markAttendance(player.id, NEXT_ATTENDANCE_STATE[state])}
        style={styles.row}
      />
      {hasHealthNotes(findByPlayerId(healthRecords, player.id)) && (
        <IconButton
          label={t('attendance.openHealth', { name: player.name })}
          icon="medkit"
          color="danger"
          onPress={() => onOpenCard(player.id)}
          style={styles.health}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The target spans the card's padding too.
  container: { marginHorizontal: -SPACING.lg },
  row: { flex: 1, minHeight: CONTROL_HEIGHT.row, paddingHorizontal: SPACING.lg },
  health: { marginLeft: -SPACING.lg, marginRight: SPACING.xs },
});

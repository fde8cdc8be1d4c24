import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BibColor, Player } from '@/api/schema';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Fill, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Shirt } from '@/components/ui/shirt';
import { Caption, Text } from '@/components/ui/text';
import { useRoster, useTrainingSession } from '@/hooks/use-division-data';
import { useIsCompact } from '@/hooks/use-is-compact';
import { groupByAttendance } from '@/lib/attendance';
import { joinDetails } from '@/lib/text';

interface AttendanceSummaryProps {
  sessionId: string;
  players: readonly Player[];
  teamName: BibColor | undefined;
}

/** Its height does not depend on the counts, so that a tap moves no row. */
export function AttendanceSummary({
  sessionId,
  players,
  teamName,
}: AttendanceSummaryProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { minPlayersPerTeam } = useRoster().division;
  const { arrived, absent, unmarked } = groupByAttendance(
    players,
    useTrainingSession(sessionId).attendance,
  );
  const missingCount = minPlayersPerTeam - arrived.length;
  const minimumChip =
    missingCount > 0 ? (
      <Chip label={t('attendance.needsMore', { count: missingCount })} tone="warning" />
    ) : (
      <Chip label={t('attendance.hasMinimum')} tone="success" />
    );
  return (
    <Card>
      <Row>
        {teamName ? <Shirt color={teamName} size={38} /> : <Avatar icon="people" tone="success" />}
        <Fill>
          <Text variant="title">
            {t('attendance.arrivedOf', { count: arrived.length, total: players.length })}
          </Text>
          <Caption>
            {joinDetails(
              t('attendance.absentCount', { count: absent.length }),
              t('attendance.unmarkedCount', { count: unmarked.length }),
            )}
          </Caption>
        </Fill>
        {teamName && !isCompact && minimumChip}
      </Row>
      <Row>
        <Fill>
          <ProgressBar
            segments={[
              { fraction: arrived.length / players.length, color: 'primary' },
              { fraction: absent.length / players.length, color: 'danger' },
            ]}
          />
        </Fill>
        {teamName && isCompact && minimumChip}
      </Row>
    </Card>
  );
}

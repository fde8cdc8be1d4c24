import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlayerAttendanceQuery } from '@/api/history';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { Skeleton } from '@/components/ui/skeleton';
import { Caption } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsCompact } from '@/hooks/use-is-compact';

export function PlayerAttendanceCard({ playerId }: { playerId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const isCompact = useIsCompact();
  const { data, error, isPending, refetch } = usePlayerAttendanceQuery(playerId);

  if (isPending) return <Skeleton cardHeight={98} rowCount={0} />;
  if (data === undefined || data.sessionCount === 0) {
    return (
      <Card>
        <SectionHeader
          title={t('attendance.title')}
          accessory={
            error && <TextButton label={t('common.retry')} onPress={() => void refetch()} />
          }
        />
        <Caption variant="dense">
          {error ? getErrorMessage(error) : t('history.noPlayerSessions')}
        </Caption>
      </Card>
    );
  }
  return (
    <Card>
      <SectionHeader
        title={t('attendance.title')}
        accessory={
          <Caption>
            {t('history.seasonRate', { count: data.attendedCount, total: data.sessionCount })}
          </Caption>
        }
      />
      <View style={styles.marks}>
        {data.recentSessions.map(({ sessionId, startsAt, attended }) => (
          <View
            key={sessionId}
            accessible
            role="img"
            aria-label={`${formatDay(startsAt)}: ${t(attended ? 'attendance.states.arrived' : 'attendance.states.absent')}`}
            style={styles.mark}
          >
            <Avatar
              icon={attended ? 'checkmark' : 'close'}
              tone={attended ? 'success' : 'danger'}
              size={isCompact ? 28 : 32}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row' },
  // The server sends the last eight sessions.
  mark: { width: '12.5%' },
});

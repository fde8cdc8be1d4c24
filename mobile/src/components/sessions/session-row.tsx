import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TrainingSession } from '@/api/schema';
import { LiveChip } from '@/components/live/live-chip';
import { ResponseTiles } from '@/components/responses/response-tiles';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Fill } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useRole, useRoster } from '@/hooks/use-division-data';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsCompact } from '@/hooks/use-is-compact';
import { countWhere } from '@/lib/collections';
import { countResponses } from '@/lib/responses';
import { isStaff } from '@/lib/roles';

/** A family's roster and marks hold only its own children, so the counts cover just them. */
function SessionSummary({ session }: { session: TrainingSession }): ReactNode {
  const { t } = useTranslation();
  const role = useRole();
  const { players } = useRoster();

  if (session.status === 'cancelled') return <Chip label={t('sessions.cancelled')} tone="danger" />;
  if (session.status === 'live') return <LiveChip />;
  if (session.status === 'ended') {
    const arrivedCount = countWhere(session.attendance, (mark) => mark.state === 'arrived');
    return arrivedCount > 0 ? (
      <Chip label={t('sessions.attendedCount', { count: arrivedCount })} tone="success" />
    ) : (
      <Chip label={t('sessions.ended')} />
    );
  }
  const counts = countResponses(players, session.responses);
  if (isStaff(role)) return <ResponseTiles variant="row" counts={counts} />;
  if (counts.pending > 0)
    return <Chip label={t('responses.answers.session.pending')} tone="warning" />;
  if (counts.yes === 0) return counts.no > 0 && <Chip label={t('responses.answers.session.no')} />;
  return (
    <Chip
      label={
        counts.no > 0
          ? t('sessions.comingCount', { count: counts.yes })
          : t('responses.answers.session.yes')
      }
      tone="success"
    />
  );
}

export function SessionRow({ session }: { session: TrainingSession }): ReactNode {
  const router = useRouter();
  const isCompact = useIsCompact();
  const { formatShortWeekday, formatTime } = useFormatter();
  return (
    <Touchable onPress={() => router.push(`/sessions/${session.id}`)} style={styles.row}>
      <View style={styles.date}>
        <Caption variant="small" style={styles.weekday}>
          {formatShortWeekday(session.startsAt)}
        </Caption>
        <Text variant="heading" style={styles.day}>
          {new Date(session.startsAt).getDate()}
        </Text>
      </View>
      <Fill>
        <Text variant="bodyMedium" style={session.status === 'cancelled' && styles.cancelledTime}>
          {formatTime(session.startsAt)}
        </Text>
        <Caption numberOfLines={3}>{session.cancellationReason ?? session.location}</Caption>
      </Fill>
      <SessionSummary session={session} />
      {!isCompact && <Icon name="chevron-forward" size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  date: { minWidth: 36, alignItems: 'center', marginLeft: -SPACING.xs, marginRight: SPACING.xs },
  weekday: { textTransform: 'uppercase' },
  day: { marginTop: -SPACING.xs },
  cancelledTime: { textDecorationLine: 'line-through' },
});

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TrainingSession } from '@/api/schema';
import { LiveChip } from '@/components/live/live-chip';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useNow } from '@/hooks/use-now';

const MAX_COUNTDOWN_MINUTES = 90;

export function SessionHeadline({ session }: { session: TrainingSession }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDay, formatTime } = useFormatter();
  const isCompact = useIsCompact();
  const nowMs = useNow();
  const dayCount = differenceInCalendarDays(session.startsAt, nowMs);

  function formatCountdown(): string {
    const minuteCount = differenceInMinutes(session.startsAt, nowMs, { roundingMethod: 'ceil' });
    if (minuteCount <= 0) return t('home.countdown.started');
    if (minuteCount < MAX_COUNTDOWN_MINUTES)
      return t('home.countdown.minutes', { count: minuteCount });
    if (dayCount === 0) return t('home.countdown.hours', { count: Math.round(minuteCount / 60) });
    return t('home.countdown.days', { count: dayCount });
  }

  return (
    <Touchable onPress={() => router.push(`/sessions/${session.id}`)}>
      <Row isSpread canWrap gap="xs" style={styles.eyebrow}>
        <Text variant="section" color="pitchCaption">
          {t('home.nextSession')}
        </Text>
        {session.status === 'live' ? (
          <LiveChip />
        ) : (
          <Chip label={formatCountdown()} tone="pitchOverlay" />
        )}
      </Row>
      <Text variant={isCompact ? 'heading' : 'hero'} color="onPitch">
        {dayCount === 0 ? t('common.today') : formatDay(session.startsAt)} ·{' '}
        {formatTime(session.startsAt)}
      </Text>
      <Caption color="pitchCaption">{session.location}</Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  eyebrow: { marginBottom: SPACING.sm },
});

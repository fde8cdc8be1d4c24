import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TrainingSession } from '@/api/schema';
import { Button } from '@/components/ui/button';
import { GroupedList } from '@/components/ui/grouped-list';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/theme';
import { useRole, useTrainingSessions } from '@/hooks/use-division-data';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { groupBy } from '@/lib/collections';
import { isManager } from '@/lib/roles';
import { getWeekGroup, isUpcoming, sortByStart } from '@/lib/training-sessions';

import { NoSessions } from './no-sessions';
import { SessionRow } from './session-row';

export function UpcomingSessions(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const role = useRole();
  const { formatMonth } = useFormatter();
  const nowMs = useNow();
  const sessions = sortByStart(
    useTrainingSessions().filter((session) => isUpcoming(session, nowMs)),
  );

  function getSectionTitle(session: TrainingSession): string {
    const week = getWeekGroup(session, nowMs);
    return week === 'later' ? formatMonth(session.startsAt) : t(`sessions.weeks.${week}`);
  }

  const newButton = isManager(role) && (
    <Button
      label={t('sessions.newSessionShort')}
      icon="add"
      isSmall
      onPress={() => router.push('/sessions/new')}
      style={styles.newButton}
    />
  );
  return (
    <GroupedList
      sections={[...groupBy(sessions, getSectionTitle)].map(([title, items], index) => ({
        key: title,
        header: <SectionHeader title={title} accessory={index === 0 && newButton} />,
        items,
      }))}
      renderItem={(session) => <SessionRow session={session} />}
      emptyState={<NoSessions />}
    />
  );
}

const styles = StyleSheet.create({
  newButton: { marginVertical: SPACING.xs },
});

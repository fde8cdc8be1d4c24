import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { GroupedList } from '@/components/ui/grouped-list';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/theme';
import { useRole, useTrainingSessions } from '@/hooks/use-division-data';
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
  const nowMs = useNow();
  const sessions = sortByStart(
    useTrainingSessions().filter((session) => isUpcoming(session, nowMs)),
  );
  const weeks = [...groupBy(sessions, (session) => getWeekGroup(session, nowMs))];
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
      sections={weeks.map(([week, items], index) => ({
        key: week,
        header: (
          <SectionHeader title={t(`sessions.weeks.${week}`)} accessory={index === 0 && newButton} />
        ),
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

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChildAnswers } from '@/components/responses/child-answers';
import { NoSessions } from '@/components/sessions/no-sessions';
import { NotificationPrompt } from '@/components/settings/notification-prompt';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { PitchPanel } from '@/components/ui/pitch-panel';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/theme';
import { useMemberId, useRole, useRoster, useTrainingSessions } from '@/hooks/use-division-data';
import { useNow } from '@/hooks/use-now';
import { isAdmin, isStaff } from '@/lib/roles';
import { listLinkedPlayers } from '@/lib/roster';
import { findNextSession } from '@/lib/training-sessions';

import { SessionHeadline } from './session-headline';
import { StaffSessionCards } from './staff-session-cards';

export function NextSession(): ReactNode {
  const { t } = useTranslation();
  const role = useRole();
  const memberId = useMemberId();
  const sessions = useTrainingSessions();
  const hasChildren = listLinkedPlayers(useRoster(), memberId).length > 0;
  const session = findNextSession(sessions, useNow());

  if (session === undefined) {
    const isCoveredBySetupGuide = isAdmin(role) && sessions.length === 0;
    return isCoveredBySetupGuide ? null : <NoSessions />;
  }
  const hasAnswered = session.responses.some((response) => response.byMemberId === memberId);
  return isStaff(role) ? (
    <>
      <StaffSessionCards session={session} />
      {hasChildren && (
        <Card>
          <SectionHeader title={t('home.myFamily')} />
          <ChildAnswers session={session} />
        </Card>
      )}
    </>
  ) : (
    <>
      <Card style={styles.card}>
        <PitchPanel style={styles.headline}>
          <SessionHeadline session={session} />
        </PitchPanel>
        <Column style={styles.answers}>
          <ChildAnswers session={session} />
        </Column>
      </Card>
      {hasAnswered && <NotificationPrompt purpose="sessions" />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  headline: { borderRadius: 0 },
  answers: { padding: SPACING.lg },
});

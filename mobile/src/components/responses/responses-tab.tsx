import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Answer, TrainingSession } from '@/api/schema';
import { useRemindFamilies } from '@/api/training-sessions';
import { BuildTeamsFooter } from '@/components/teams/builder/build-teams-footer';
import { Card } from '@/components/ui/card';
import { RefreshableContent } from '@/components/ui/scroll-content';
import { Caption } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useRole } from '@/hooks/use-division-data';
import { useShowError } from '@/hooks/use-error-message';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOffline, useMemberSession } from '@/hooks/use-member-session';
import { useNow } from '@/hooks/use-now';
import { useRelativeDay } from '@/hooks/use-relative-day';
import { useSubmitMutations } from '@/hooks/use-submit-mutations';
import { useShowToast } from '@/hooks/use-toast';
import { isManager, isStaff } from '@/lib/roles';
import { canEditSession, canManageSession, isOpenToFamilies } from '@/lib/training-sessions';
import { buildSetResponse } from '@/sync/mutation-builders';

import { AnswerList } from './answer-list';
import { ChildAnswers } from './child-answers';

function RemindButton({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const remindFamilies = useRemindFamilies();
  const showToast = useShowToast();
  const showError = useShowError();
  return (
    <TextButton
      label={isOffline ? t('responses.remind.offline') : t('responses.remind.action')}
      icon="notifications-outline"
      disabled={isOffline || remindFamilies.isPending}
      onPress={() =>
        remindFamilies.mutate(sessionId, {
          onSuccess: ({ recipientCount }) =>
            showToast({ message: t('responses.remind.sent', { count: recipientCount }) }),
          onError: showError,
        })
      }
    />
  );
}

function LastReminder({ sentAt }: { sentAt: string }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const formatRelativeDay = useRelativeDay();
  return (
    <Caption isCentered>
      {t('responses.remind.last', { day: formatRelativeDay(sentAt), time: formatTime(sentAt) })}
    </Caption>
  );
}

export function ResponsesTab({
  session,
  onOpenBuilder,
}: {
  session: TrainingSession;
  onOpenBuilder: () => void;
}): ReactNode {
  const role = useRole();
  const nowMs = useNow();
  const memberSession = useMemberSession();
  const submitMutations = useSubmitMutations();

  function answerForPlayer(playerId: string, answer: Answer): void {
    void submitMutations(buildSetResponse(memberSession, session, { playerId, answer }));
  }

  if (!isStaff(role)) {
    return (
      <RefreshableContent>
        <Card>
          <ChildAnswers session={session} />
        </Card>
      </RefreshableContent>
    );
  }
  return (
    <>
      <AnswerList
        subject="session"
        responses={session.responses}
        pendingAccessory={
          isManager(role) &&
          isOpenToFamilies(session, nowMs) && <RemindButton sessionId={session.id} />
        }
        summaryFooter={
          session.lastRemindedAt !== null && <LastReminder sentAt={session.lastRemindedAt} />
        }
        onAnswer={canEditSession(session, role) ? answerForPlayer : undefined}
      />
      {session.teams.length === 0 && canManageSession(session, role) && (
        <BuildTeamsFooter session={session} onPress={onOpenBuilder} />
      )}
    </>
  );
}

import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingSession } from '@/api/schema';
import { useLivePolling } from '@/api/training-sessions';
import { NotificationPrompt } from '@/components/settings/notification-prompt';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { RefreshableContent } from '@/components/ui/scroll-content';
import { useDivisionData, useMemberId, useRole } from '@/hooks/use-division-data';
import { useMemberSession } from '@/hooks/use-member-session';
import { receivesBlockAlarm } from '@/lib/block-timing';
import { canManageSession, isOpen } from '@/lib/training-sessions';

import { BlockPlan } from './block-plan';
import { LiveControls } from './live-controls';
import { LivePanel } from './live-panel';

/** Keeps the screen awake and polls the session for as long as it is mounted. */
function LiveConnection({ sessionId }: { sessionId: string }): ReactNode {
  const memberSession = useMemberSession();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useLivePolling(sessionId, (revision) => memberSession.announceRevision(revision));
  return null;
}

export function LiveTab({ session }: { session: TrainingSession }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isFocused = useIsFocused();
  const memberId = useMemberId();
  const canControl = canManageSession(session, useRole()) && isOpen(session);
  const receivesAlarm = useDivisionData((data) =>
    receivesBlockAlarm(data.roster, session.timekeeperId, memberId),
  );
  const hasBlocks = session.blocks.length > 0;
  return (
    <>
      {isFocused && isOpen(session) && <LiveConnection sessionId={session.id} />}
      <RefreshableContent>
        <LivePanel session={session} />
        {hasBlocks && <BlockPlan session={session} />}
        {hasBlocks && receivesAlarm && isOpen(session) && <NotificationPrompt purpose="blocks" />}
        {!hasBlocks && (
          <EmptyState
            icon="stopwatch-outline"
            title={t('live.noBlocks.title')}
            message={t('live.noBlocks.message')}
          >
            {canControl && session.status === 'planned' && (
              <Button
                label={t('live.noBlocks.action')}
                icon="add"
                tone="secondary"
                onPress={() => router.push(`/sessions/${session.id}/edit`)}
              />
            )}
          </EmptyState>
        )}
      </RefreshableContent>
      {canControl && <LiveControls session={session} />}
    </>
  );
}

import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveTab } from '@/components/live/live-tab';
import { ResponsesTab } from '@/components/responses/responses-tab';
import { DetailScreen, MenuButton } from '@/components/shell/screens';
import { TeamBuilderSheet } from '@/components/teams/builder/team-builder-sheet';
import { TeamsTab } from '@/components/teams/teams-tab';
import { Button } from '@/components/ui/button';
import { HeroBand } from '@/components/ui/hero-band';
import { PillTabs } from '@/components/ui/pill-tabs';
import { TitleBlock } from '@/components/ui/title-block';
import { useRole, useTrainingSession } from '@/hooks/use-division-data';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useTeamEditor } from '@/hooks/use-team-editor';
import { isStaff } from '@/lib/roles';
import { joinDetails } from '@/lib/text';
import { canManageSession, sumMinutes } from '@/lib/training-sessions';

import { SessionMenu } from './session-menu';
import { SessionStatusNotice } from './session-status-notice';

export const SESSION_TABS = ['responses', 'teams', 'live'] as const;
type SessionTab = (typeof SESSION_TABS)[number];

interface SessionDetailProps {
  sessionId: string;
  tab: SessionTab;
  onTabChange: (tab: SessionTab) => void;
}

export function SessionDetail({ sessionId, tab, onTabChange }: SessionDetailProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const role = useRole();
  const isCompact = useIsCompact();
  const { formatDayAndTime } = useFormatter();
  const session = useTrainingSession(sessionId);
  const teamEditor = useTeamEditor(session);
  const [sheet, setSheet] = useState<'menu' | 'builder' | null>(null);
  const openBuilder = (): void => setSheet('builder');
  const closeSheet = (): void => setSheet(null);
  const minutes = sumMinutes(session.blocks);

  return (
    <DetailScreen
      title={t('sessions.title')}
      action={session.status !== 'cancelled' && <MenuButton onPress={() => setSheet('menu')} />}
    >
      <HeroBand>
        <TitleBlock
          title={formatDayAndTime(session.startsAt)}
          subtitle={joinDetails(
            session.location,
            minutes > 0 && t('common.minutes', { count: minutes }),
          )}
          trailing={
            isStaff(role) &&
            session.status !== 'cancelled' && (
              <Button
                label={t('attendance.title')}
                icon={isCompact ? undefined : 'checkmark-done'}
                tone="success"
                isSmall
                onPress={() => router.push(`/sessions/${sessionId}/attendance`)}
              />
            )
          }
        />
        <SessionStatusNotice
          status={session.status}
          cancellationReason={session.cancellationReason}
        />
        <PillTabs
          options={SESSION_TABS.map((value) => ({ value, label: t(`sessions.tabs.${value}`) }))}
          value={tab}
          onChange={onTabChange}
        />
      </HeroBand>
      {tab === 'responses' && <ResponsesTab session={session} onOpenBuilder={openBuilder} />}
      {tab === 'teams' && (
        <TeamsTab session={session} editor={teamEditor} onOpenBuilder={openBuilder} />
      )}
      {tab === 'live' && <LiveTab session={session} />}
      {sheet === 'menu' && <SessionMenu session={session} onClose={closeSheet} />}
      {sheet === 'builder' && canManageSession(session, role) && (
        <TeamBuilderSheet
          session={session}
          onClose={closeSheet}
          onGenerate={(mutation) => {
            void teamEditor.applyChange(mutation);
            closeSheet();
            onTabChange('teams');
          }}
        />
      )}
    </DetailScreen>
  );
}

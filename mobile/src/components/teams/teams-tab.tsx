import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { RefreshableContent } from '@/components/ui/scroll-content';
import { useRole } from '@/hooks/use-division-data';
import { isStaff } from '@/lib/roles';
import { canManageSession, isOpen } from '@/lib/training-sessions';

import { TeamBoard, type TeamBoardProps } from './board/team-board';
import { BuildTeamsFooter } from './builder/build-teams-footer';
import { DutyChips } from './duty-chips';
import { PublishedTeams } from './published-teams';

export function TeamsTab({ session, editor, onOpenBuilder }: TeamBoardProps): ReactNode {
  const { t } = useTranslation();
  const role = useRole();
  if (session.teams.length > 0) {
    return isStaff(role) ? (
      <TeamBoard session={session} editor={editor} onOpenBuilder={onOpenBuilder} />
    ) : (
      <PublishedTeams session={session} />
    );
  }

  const canBuild = canManageSession(session, role);
  const waitingMessage = isOpen(session) ? t('teams.empty.waiting') : t('teams.empty.closed');
  return (
    <>
      <RefreshableContent>
        <DutyChips session={session} />
        <EmptyState
          icon="shirt-outline"
          title={t('teams.empty.title')}
          message={canBuild ? t('teams.empty.manager') : waitingMessage}
        />
      </RefreshableContent>
      {canBuild && <BuildTeamsFooter session={session} onPress={onOpenBuilder} />}
    </>
  );
}

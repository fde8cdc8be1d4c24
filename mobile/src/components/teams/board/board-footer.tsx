import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TrainingSession } from '@/api/schema';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { Caption } from '@/components/ui/text';
import { CONTROL_HEIGHT } from '@/constants/theme';
import { useRole } from '@/hooks/use-division-data';
import { useIsOffline } from '@/hooks/use-member-session';
import { useShareTeams } from '@/hooks/use-share-teams';
import type { TeamEditor } from '@/hooks/use-team-editor';
import { useShowToast } from '@/hooks/use-toast';
import { isManager } from '@/lib/roles';
import type { BoardTeam } from '@/lib/teams/board';
import { buildPublishMutation } from '@/lib/teams/undo';

interface BoardFooterProps {
  session: TrainingSession;
  teams: readonly BoardTeam[];
  editor: TeamEditor;
  onOpenBuilder: () => void;
}

export function BoardFooter({
  session,
  teams,
  editor,
  onOpenBuilder,
}: BoardFooterProps): ReactNode {
  const { t } = useTranslation();
  const canManage = isManager(useRole());
  const isOffline = useIsOffline();
  const showToast = useShowToast();
  const shareTeams = useShareTeams();

  async function publishTeams(): Promise<void> {
    if (await editor.applyChange(buildPublishMutation(session)))
      showToast({ message: t(isOffline ? 'teams.publishedOffline' : 'teams.published') });
  }

  return (
    <Footer>
      <Row gap="sm">
        <IconButton
          label={t('common.undo')}
          icon="arrow-undo-outline"
          tone="secondary"
          disabled={!editor.canUndo}
          onPress={editor.undoChange}
          style={styles.iconButton}
        />
        {canManage && (
          <IconButton
            label={t('teams.rebuild')}
            icon="shuffle"
            tone="secondary"
            onPress={onOpenBuilder}
            style={styles.iconButton}
          />
        )}
        {session.teamsPublished && (
          <Button
            label={t('teams.share')}
            doubleTapKey={session.id}
            icon="share-outline"
            tone="success"
            fillsRow
            onPress={() => shareTeams(session, teams)}
          />
        )}
        {!session.teamsPublished && canManage && (
          <Button
            label={t('teams.publish')}
            doubleTapKey={teams[0]?.id}
            fillsRow
            onPress={() => void publishTeams()}
          />
        )}
        {!session.teamsPublished && !canManage && <Caption>{t('teams.draftHint')}</Caption>}
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  iconButton: { width: 56, height: CONTROL_HEIGHT.button },
});

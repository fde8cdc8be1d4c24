import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useBoardPlayerDetails } from '@/hooks/use-board-player-details';
import type { TeamEditor } from '@/hooks/use-team-editor';
import { type Board, buildMove, findBestTeam } from '@/lib/teams/board';

interface UnassignedPlayersProps {
  board: Board;
  editor: TeamEditor;
  onSelectPlayer: (playerId: string) => void;
}

/** Late confirmations and walk-ups, each one tap from the best team. */
export function UnassignedPlayers({
  board: { teams, unassignedPlayers },
  editor,
  onSelectPlayer,
}: UnassignedPlayersProps): ReactNode {
  const { t } = useTranslation();
  const describePlayer = useBoardPlayerDetails();
  if (unassignedPlayers.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('teams.unassigned')} count={unassignedPlayers.length} />
      <ListCard>
        {unassignedPlayers.map((player) => {
          const team = findBestTeam(teams, player);
          if (team === undefined) return null;
          const bib = t(`teams.bibs.${team.name}`);
          return (
            <Row key={player.id} gap="sm">
              <ListRow
                title={player.name}
                subtitle={describePlayer(player)}
                hasChevron={false}
                onPress={() => onSelectPlayer(player.id)}
                style={styles.player}
              />
              <Button
                label={bib}
                aria-label={t('teams.addPlayerTo', { name: player.name, bib })}
                icon="add"
                tone="success"
                isSmall
                onPress={() => editor.movePlayers([buildMove(player, team.id)])}
              />
            </Row>
          );
        })}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
});

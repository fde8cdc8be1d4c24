import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlayerMove } from '@/api/schema';
import { PlayerCard } from '@/components/players/player-card';
import { ArrivalTile } from '@/components/teams/arrival-tile';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { OptionCard } from '@/components/ui/option-card';
import { PillTabs } from '@/components/ui/pill-tabs';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { Shirt } from '@/components/ui/shirt';
import { TextButton } from '@/components/ui/text-button';
import { useBoardPlayerDetails } from '@/hooks/use-board-player-details';
import { useOpenPositionsLabel } from '@/hooks/use-open-positions-label';
import { findById } from '@/lib/collections';
import { type BoardPlayer, type BoardTeam, buildMove, buildSwap } from '@/lib/teams/board';

interface TargetListProps {
  player: BoardPlayer;
  teams: readonly BoardTeam[];
  onMovePlayers: (moves: PlayerMove[]) => void;
}

function MoveTargets({ player, teams, onMovePlayers }: TargetListProps): ReactNode {
  const { t } = useTranslation();
  const describeOpenPositions = useOpenPositionsLabel();
  return (
    <>
      {teams.length > 0 && <SectionHeader title={t('teams.moveTo')} />}
      {teams.map((team) => (
        <OptionCard
          key={team.id}
          title={t(`teams.bibs.${team.name}`)}
          subtitle={
            describeOpenPositions(team) ?? t('common.playerCount', { count: team.players.length })
          }
          leading={<Shirt color={team.name} />}
          trailing={<ArrivalTile team={team} />}
          onPress={() => onMovePlayers([buildMove(player, team.id)])}
        />
      ))}
      {player.teamId !== null && (
        <TextButton
          label={t('teams.removeFromTeam')}
          icon="remove-circle-outline"
          color="danger"
          onPress={() => onMovePlayers([buildMove(player, null)])}
        />
      )}
    </>
  );
}

function SwapTargets({ player, teams, onMovePlayers }: TargetListProps): ReactNode {
  const { t } = useTranslation();
  const describePlayer = useBoardPlayerDetails();
  const [teamId, setTeamId] = useState<string | null>(null);
  const team = findById(teams, teamId) ?? teams[0];
  if (team === undefined) return null;
  return (
    <>
      <SectionHeader title={t('teams.swapWith')} />
      <PillTabs
        options={teams.map(({ id, name }) => ({ value: id, label: t(`teams.bibs.${name}`) }))}
        value={team.id}
        onChange={setTeamId}
      />
      <ListCard>
        {team.players.map((other) => (
          <ListRow
            key={other.id}
            title={other.name}
            subtitle={describePlayer(other)}
            trailing={<Icon name="swap-horizontal" color="primary" />}
            hasChevron={false}
            onPress={() => onMovePlayers(buildSwap(player, other))}
          />
        ))}
      </ListCard>
    </>
  );
}

/** Offers by tap, and to screen readers, what dragging does. */
export function PlayerMoveSheet({
  player,
  teams,
  isEditable,
  onMovePlayers,
  onClose,
}: TargetListProps & { isEditable: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const describePlayer = useBoardPlayerDetails();
  const [page, setPage] = useState<'move' | 'swap' | 'card'>(isEditable ? 'move' : 'card');
  const ownTeam = findById(teams, player.teamId);
  const otherTeams = teams.filter((team) => team !== ownTeam);
  const swapTeams = otherTeams.filter((team) => team.players.length > 0);

  function movePlayers(moves: PlayerMove[]): void {
    onMovePlayers(moves);
    onClose();
  }

  const footer =
    page === 'move' ? (
      <Row>
        <Button
          label={t('teams.swapWith')}
          icon="swap-horizontal"
          tone="secondary"
          fillsRow
          disabled={swapTeams.length === 0}
          onPress={() => setPage('swap')}
        />
        <Button
          label={t('teams.playerCard')}
          icon="person-outline"
          tone="secondary"
          fillsRow
          onPress={() => setPage('card')}
        />
      </Row>
    ) : (
      <Button label={t('common.back')} tone="secondary" onPress={() => setPage('move')} />
    );
  return (
    <Sheet
      title={player.name}
      subtitle={describePlayer(player)}
      leading={ownTeam && <Shirt color={ownTeam.name} size={40} />}
      footer={isEditable && footer}
      onClose={onClose}
    >
      {page === 'move' && (
        <MoveTargets player={player} teams={otherTeams} onMovePlayers={movePlayers} />
      )}
      {page === 'swap' && (
        <SwapTargets player={player} teams={swapTeams} onMovePlayers={movePlayers} />
      )}
      {page === 'card' && <PlayerCard playerId={player.id} />}
    </Sheet>
  );
}

import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingSession } from '@/api/schema';
import { ArrivalTile } from '@/components/teams/arrival-tile';
import { Fill, Row } from '@/components/ui/layout';
import { LinkCard } from '@/components/ui/link-card';
import { Shirt } from '@/components/ui/shirt';
import { Caption, Text } from '@/components/ui/text';
import { listShortNames } from '@/lib/names';
import type { BoardTeam } from '@/lib/teams/board';
import { joinDetails } from '@/lib/text';

export function MyTeamCard({
  session,
  team,
}: {
  session: TrainingSession;
  team: BoardTeam;
}): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const details = joinDetails(
    t('common.playerCount', { count: team.players.length }),
    team.openPositions.length > 0 &&
      t('teams.openPositions', { positions: team.openPositions.join(', ') }),
  );
  return (
    <LinkCard
      title={session.teamsPublished ? t('home.myTeam') : t('home.myDraftTeam')}
      onPress={() => router.push(`/sessions/${session.id}/attendance`)}
    >
      <Row>
        <Shirt color={team.name} size={40} />
        <Fill>
          <Text variant="title">{t(`teams.bibs.${team.name}`)}</Text>
          <Caption>{details}</Caption>
        </Fill>
        <ArrivalTile team={team} />
      </Row>
      <Caption variant="dense">
        {listShortNames(team.players.map((player) => player.name)).join(', ')}
      </Caption>
    </LinkCard>
  );
}

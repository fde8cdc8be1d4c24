import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Team, TrainingSession } from '@/api/schema';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { RefreshableContent } from '@/components/ui/scroll-content';
import { Shirt } from '@/components/ui/shirt';
import { Text } from '@/components/ui/text';
import { TitleBlock } from '@/components/ui/title-block';
import { SPACING } from '@/constants/theme';
import { useRoster } from '@/hooks/use-division-data';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useMemberName } from '@/hooks/use-member-name';
import { findById, sortBy } from '@/lib/collections';
import { joinDetails } from '@/lib/text';

import { DutyChips } from './duty-chips';

/** The teams as a family sees them, with its own children's teams first. */
export function PublishedTeams({ session }: { session: TrainingSession }): ReactNode {
  const { t } = useTranslation();
  const getName = useMemberName();
  const isCompact = useIsCompact();
  const children = useRoster().players;
  const isOwnChild = ({ playerId }: Team['players'][number]): boolean =>
    findById(children, playerId) !== undefined;
  return (
    <RefreshableContent>
      <DutyChips session={session} />
      {sortBy(session.teams, (team) => Number(!team.players.some(isOwnChild))).map((team) => (
        <Card key={team.id}>
          <TitleBlock
            title={t(`teams.bibs.${team.name}`)}
            subtitle={joinDetails(
              t('common.playerCount', { count: team.players.length }),
              team.coachId && t('teams.coachName', { name: getName(team.coachId) }),
            )}
            leading={<Shirt color={team.name} size={40} />}
          />
          {team.players.filter(isOwnChild).map(({ playerId, name }) => (
            <Notice
              key={playerId}
              tone="success"
              icon="star"
              title={t('teams.playsHere', { name })}
            />
          ))}
          <View style={styles.names}>
            {team.players.map((player) => (
              <Text
                key={player.playerId}
                variant={isOwnChild(player) ? 'denseStrong' : 'dense'}
                style={[styles.name, { width: isCompact ? '100%' : '50%' }]}
              >
                {player.name}
              </Text>
            ))}
          </View>
        </Card>
      ))}
    </RefreshableContent>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  name: { paddingRight: SPACING.sm },
});

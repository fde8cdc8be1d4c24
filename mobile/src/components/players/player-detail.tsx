import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Player } from '@/api/schema';
import { PlayerAttendanceCard } from '@/components/history/player-attendance-card';
import { DetailScreen } from '@/components/shell/screens';
import { Avatar } from '@/components/ui/avatar';
import { HeroBand } from '@/components/ui/hero-band';
import { Notice } from '@/components/ui/notice';
import { RefreshableContent } from '@/components/ui/scroll-content';
import { SkewedTile } from '@/components/ui/skewed-tile';
import { Caption } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { TitleBlock } from '@/components/ui/title-block';
import { SPACING } from '@/constants/theme';
import { useRole } from '@/hooks/use-division-data';
import { isAdmin } from '@/lib/roles';
import { DEFAULT_LEVEL } from '@/lib/roster';
import { joinDetails } from '@/lib/text';

import { PlayerAdminActions } from './player-admin-actions';
import { PlayerCard } from './player-card';

export function PlayerDetail({ player }: { player: Player }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const canEdit = isAdmin(useRole());
  const inviteButton = (
    <TextButton
      label={t('members.invite')}
      icon="add"
      onPress={() => router.push(`/members/invite?playerId=${player.id}`)}
    />
  );
  return (
    <DetailScreen
      title={t('players.title')}
      isAboveTabBar
      action={
        canEdit && (
          <TextButton
            label={t('common.edit')}
            onPress={() => router.push(`/players/${player.id}/edit`)}
          />
        )
      }
    >
      <HeroBand>
        <View style={styles.hero}>
          <TitleBlock
            title={player.name}
            subtitle={joinDetails(
              player.position,
              player.birthYear === null
                ? t('players.incompleteRecord')
                : t('players.born', { year: player.birthYear }),
            )}
            leading={<Avatar name={player.name} tone="success" size={60} />}
            trailing={
              <View accessible>
                <SkewedTile value={player.level ?? DEFAULT_LEVEL} tone="primary" />
                <Caption isCentered>{t('players.level')}</Caption>
              </View>
            }
          />
        </View>
      </HeroBand>
      <RefreshableContent>
        {!player.active && <Notice tone="neutral" title={t('players.inactiveNotice')} />}
        <PlayerCard playerId={player.id} familyAccessory={canEdit && inviteButton} />
        <PlayerAttendanceCard playerId={player.id} />
        {canEdit && <PlayerAdminActions player={player} />}
      </RefreshableContent>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: SPACING.sm },
});

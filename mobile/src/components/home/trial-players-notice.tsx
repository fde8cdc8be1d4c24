import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useRoster } from '@/hooks/use-division-data';
import { isTrialPlayer, listActivePlayers } from '@/lib/roster';

export function TrialPlayersNotice(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const trialPlayers = listActivePlayers(useRoster().players.filter(isTrialPlayer));
  const [player] = trialPlayers;
  if (player === undefined) return null;
  return (
    <Notice
      tone="warning"
      icon="person-add"
      title={t('home.trial.title', { count: trialPlayers.length })}
      message={t('home.trial.message', { name: player.name })}
    >
      <Button
        label={t('home.trial.action')}
        tone="surface"
        isSmall
        onPress={() => router.push(`/players/${player.id}/edit`)}
      />
    </Notice>
  );
}

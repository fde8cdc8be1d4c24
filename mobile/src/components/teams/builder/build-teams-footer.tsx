import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingSession } from '@/api/schema';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Caption } from '@/components/ui/text';
import { useRoster } from '@/hooks/use-division-data';
import { listExpectedPlayers } from '@/lib/attendance';
import { MIN_TEAM_COUNT } from '@/lib/teams/plan-teams';

export function BuildTeamsFooter({
  session,
  onPress,
}: {
  session: TrainingSession;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const poolSize = listExpectedPlayers(useRoster().players, session, ['yes']).length;
  const hasTooFew = poolSize < MIN_TEAM_COUNT;
  return (
    <Footer>
      {hasTooFew && (
        <Caption isCentered>{t('teams.builder.tooFew', { count: MIN_TEAM_COUNT })}</Caption>
      )}
      <Button
        label={hasTooFew ? t('teams.builder.title') : t('teams.builder.open', { count: poolSize })}
        icon="shuffle"
        disabled={hasTooFew}
        onPress={onPress}
      />
    </Footer>
  );
}

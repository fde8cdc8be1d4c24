import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SkewedTile } from '@/components/ui/skewed-tile';
import type { BoardTeam } from '@/lib/teams/board';

/** Shows a team's arrived players out of its assigned ones. */
export function ArrivalTile({ team }: { team: BoardTeam }): ReactNode {
  const { t } = useTranslation();
  const total = team.players.length;
  const completionTone = total > 0 && team.arrivedCount === total ? 'primary' : 'neutral';
  return (
    <View role="img" aria-label={t('attendance.arrivedOf', { count: team.arrivedCount, total })}>
      <SkewedTile
        value={`${team.arrivedCount}/${total}`}
        tone={team.isShort ? 'warning' : completionTone}
      />
    </View>
  );
}

import { useTranslation } from 'react-i18next';

import type { BoardTeam } from '@/lib/teams/board';

import { useRoster } from './use-division-data';

/** Returns a formatter of a team's open positions, which gives null when the division has none. */
export function useOpenPositionsLabel(): (team: BoardTeam) => string | null {
  const { t } = useTranslation();
  const { usesPositions, positions } = useRoster().division;
  return ({ openPositions }) => {
    if (!usesPositions || positions.length === 0) return null;
    return openPositions.length > 0
      ? t('teams.openPositions', { positions: openPositions.join(', ') })
      : t('teams.positionsFilled');
  };
}

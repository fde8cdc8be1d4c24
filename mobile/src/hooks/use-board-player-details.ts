import { useTranslation } from 'react-i18next';

import type { BoardPlayer } from '@/lib/teams/board';
import { joinDetails } from '@/lib/text';

/** Returns a formatter that gives "Hooker · Level 3 · Arrived". */
export function useBoardPlayerDetails(): (player: BoardPlayer) => string {
  const { t } = useTranslation();
  return ({ position, level, state, hasDeclined }) =>
    joinDetails(
      position,
      t('players.levelNumber', { level }),
      state !== 'unmarked' && t(`attendance.states.${state}`),
      hasDeclined && t('responses.answers.session.no'),
    );
}

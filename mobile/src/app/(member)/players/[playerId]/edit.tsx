import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerForm } from '@/components/players/player-form';
import { AdminScreen } from '@/components/shell/admin-screen';
import { useRoutePlayer } from '@/hooks/use-route-entities';

export default function EditPlayerRoute(): ReactNode {
  const { t } = useTranslation();
  const player = useRoutePlayer();
  return (
    <AdminScreen title={t('players.editPlayer')} isNotFound={player === undefined}>
      <PlayerForm player={player} />
    </AdminScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerForm } from '@/components/players/player-form';
import { AdminScreen } from '@/components/shell/admin-screen';
import { UnavailableScreen } from '@/components/shell/unavailable-screen';
import { useRoutePlayer } from '@/hooks/use-route-entities';

export default function EditPlayerRoute(): ReactNode {
  const { t } = useTranslation();
  const player = useRoutePlayer();
  if (player === undefined) return <UnavailableScreen reason="notFound" />;
  return (
    <AdminScreen title={t('players.editPlayer')}>
      <PlayerForm player={player} />
    </AdminScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerForm } from '@/components/players/player-form';
import { AdminScreen } from '@/components/shell/admin-screen';

export default function NewPlayerRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <AdminScreen title={t('players.newPlayer')}>
      <PlayerForm />
    </AdminScreen>
  );
}

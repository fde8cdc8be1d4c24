import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InvitationForm } from '@/components/members/invitation-form';
import { AdminScreen } from '@/components/shell/admin-screen';
import { useRoutePlayer } from '@/hooks/use-route-entities';

export default function InviteRoute(): ReactNode {
  const { t } = useTranslation();
  const player = useRoutePlayer();
  return (
    <AdminScreen title={t('members.invitePeople')}>
      <InvitationForm initialPlayerIds={player ? [player.id] : []} />
    </AdminScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewSessionForm } from '@/components/sessions/form/new-session-form';
import { RoleGate } from '@/components/shell/role-gate';
import { DetailScreen } from '@/components/shell/screens';
import { isManager } from '@/lib/roles';

export default function NewSessionRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <RoleGate isAllowed={isManager}>
      <DetailScreen title={t('sessions.newSession')}>
        <NewSessionForm />
      </DetailScreen>
    </RoleGate>
  );
}

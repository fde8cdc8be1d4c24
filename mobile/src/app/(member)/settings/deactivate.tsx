import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeactivationForm } from '@/components/settings/deactivation-form';
import { DetailScreen } from '@/components/shell/screens';

export default function DeactivateRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('settings.deactivate.title')}>
      <DeactivationForm />
    </DetailScreen>
  );
}

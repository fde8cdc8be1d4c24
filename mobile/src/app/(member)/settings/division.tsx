import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DivisionForm } from '@/components/settings/division-form';
import { AdminScreen } from '@/components/shell/admin-screen';

export default function DivisionSettingsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <AdminScreen title={t('settings.division.title')}>
      <DivisionForm />
    </AdminScreen>
  );
}

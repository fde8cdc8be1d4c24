import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportFlow } from '@/components/roster-import/import-flow';
import { AdminScreen } from '@/components/shell/admin-screen';

export default function ImportRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <AdminScreen title={t('rosterImport.title')}>
      <ImportFlow />
    </AdminScreen>
  );
}

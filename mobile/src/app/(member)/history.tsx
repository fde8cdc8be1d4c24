import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SeasonHistory } from '@/components/history/season-history';
import { RoleGate } from '@/components/shell/role-gate';
import { DetailScreen } from '@/components/shell/screens';
import { isStaff } from '@/lib/roles';

export default function HistoryRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <RoleGate isAllowed={isStaff}>
      <DetailScreen title={t('history.title')}>
        <SeasonHistory />
      </DetailScreen>
    </RoleGate>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountQuery } from '@/api/account';
import { PasswordForm } from '@/components/settings/password-form';
import { DetailScreen } from '@/components/shell/screens';
import { QueryContent } from '@/components/ui/query-content';
import { Skeleton } from '@/components/ui/skeleton';

export default function PasswordRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('settings.password.title')}>
      <QueryContent query={useAccountQuery()} skeleton={<Skeleton cardHeight={220} rowCount={0} />}>
        {(account) => <PasswordForm requiresCurrentPassword={account.requiresCurrentPassword} />}
      </QueryContent>
    </DetailScreen>
  );
}

import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccountQuery, useChangePassword, useUpdateAccount } from '@/api/account';
import type { Account } from '@/api/schema';
import { SubmitButton } from '@/components/forms/submit-button';
import { NewPasswordField } from '@/components/forms/typed-fields';
import { ProfileFields } from '@/components/settings/profile-fields';
import { QueryContent } from '@/components/ui/query-content';
import { Skeleton } from '@/components/ui/skeleton';
import { TitleBlock } from '@/components/ui/title-block';
import { useRoster } from '@/hooks/use-division-data';
import { useLanguage } from '@/hooks/use-language';
import { useRuntime } from '@/hooks/use-runtime';

import { AuthScreen } from './auth-screen';

interface WelcomeValues {
  displayName: string;
  phone: string;
  newPassword: string;
}

function WelcomeForm({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const language = useLanguage();
  const updateAccount = useUpdateAccount();
  const changePassword = useChangePassword();
  const form = useForm<WelcomeValues>({
    defaultValues: { displayName: account.displayName, phone: account.phone, newPassword: '' },
  });

  async function completeWelcome({ newPassword, ...profile }: WelcomeValues): Promise<void> {
    await updateAccount.mutateAsync({ ...profile, language });
    if (!account.hasPassword) await changePassword.mutateAsync({ newPassword });
    await runtime.updateCredentials({ needsWelcome: false });
  }

  return (
    <>
      <ProfileFields form={form} nameField="displayName" phoneField="phone" />
      {!account.hasPassword && (
        <NewPasswordField form={form} name="newPassword" label={t('auth.welcome.password')} />
      )}
      <SubmitButton
        form={form}
        submitLabel={t('auth.welcome.submit')}
        needsConnection
        onSubmit={completeWelcome}
      />
    </>
  );
}

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { division } = useRoster();
  return (
    <AuthScreen>
      <TitleBlock
        title={t('auth.welcome.title', { division: division.name })}
        subtitle={t('auth.welcome.subtitle')}
      />
      <QueryContent query={useAccountQuery()} skeleton={<Skeleton rowCount={3} />}>
        {(account) => <WelcomeForm account={account} />}
      </QueryContent>
    </AuthScreen>
  );
}

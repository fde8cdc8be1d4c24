import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useChangePassword } from '@/api/account';
import type { PasswordChange } from '@/api/schema';
import { FormBody } from '@/components/forms/form-body';
import { NewPasswordField, PasswordField } from '@/components/forms/typed-fields';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { useShowToast } from '@/hooks/use-toast';

export function PasswordForm({
  requiresCurrentPassword,
}: {
  requiresCurrentPassword: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const showToast = useShowToast();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });

  async function savePassword(change: PasswordChange): Promise<void> {
    await changePassword.mutateAsync(change);
    showToast({ message: t('settings.password.changed') });
  }

  return (
    <FormBody
      form={form}
      submitLabel={t('settings.password.title')}
      needsConnection
      onSubmit={savePassword}
    >
      <Card>
        {requiresCurrentPassword && (
          <PasswordField
            form={form}
            name="currentPassword"
            nextName="newPassword"
            label={t('settings.password.current')}
            hint={t('settings.password.forgotten')}
          />
        )}
        <NewPasswordField
          form={form}
          name="newPassword"
          label={t('settings.password.new')}
          returnKeyType="done"
        />
      </Card>
      <Notice tone="neutral" title={t('settings.password.consequence')} />
    </FormBody>
  );
}

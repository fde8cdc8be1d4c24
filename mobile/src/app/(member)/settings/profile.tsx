import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateAccount } from '@/api/account';
import { FormBody } from '@/components/forms/form-body';
import { FormTextField } from '@/components/forms/form-text-field';
import { PhoneField } from '@/components/forms/typed-fields';
import { DetailScreen } from '@/components/shell/screens';
import { Card } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { SectionHeader } from '@/components/ui/section-header';
import { useMemberId, useRoster } from '@/hooks/use-division-data';
import { findById } from '@/lib/collections';

export default function ProfileRoute(): ReactNode {
  const { t } = useTranslation();
  const updateAccount = useUpdateAccount();
  const member = findById(useRoster().members, useMemberId());
  const form = useForm({
    defaultValues: { displayName: member?.displayName ?? '', phone: member?.phone ?? '' },
  });
  return (
    <DetailScreen title={t('settings.profile.title')}>
      <FormBody
        form={form}
        submitLabel={t('common.saveChanges')}
        needsConnection
        onSubmit={(values) => updateAccount.mutateAsync(values)}
      >
        <Card>
          <SectionHeader title={t('settings.account')} />
          <LabelledValue label={t('auth.email')} value={member?.email ?? ''} />
          <FormTextField
            form={form}
            name="displayName"
            nextName="phone"
            label={t('settings.profile.name')}
            isRequired
            autoComplete="name"
            autoCapitalize="words"
          />
          <PhoneField
            form={form}
            name="phone"
            label={t('settings.profile.phone')}
            hint={t('settings.profile.phoneHint')}
            autoComplete="tel"
          />
        </Card>
      </FormBody>
    </DetailScreen>
  );
}

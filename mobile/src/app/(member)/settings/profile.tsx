import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateAccount } from '@/api/account';
import { FormBody } from '@/components/forms/form-body';
import { ProfileFields } from '@/components/settings/profile-fields';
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
          <ProfileFields form={form} nameField="displayName" phoneField="phone" />
        </Card>
      </FormBody>
    </DetailScreen>
  );
}

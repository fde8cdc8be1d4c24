import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '@/components/forms/form-text-field';
import { PhoneField } from '@/components/forms/typed-fields';

interface ProfileFieldsProps<Values extends FieldValues> extends Pick<
  FormTextFieldProps<Values>,
  'form'
> {
  nameField: FormTextFieldProps<Values>['name'];
  phoneField: FormTextFieldProps<Values>['name'];
}

/** The user's own name and phone. */
export function ProfileFields<Values extends FieldValues>({
  form,
  nameField,
  phoneField,
}: ProfileFieldsProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        form={form}
        name={nameField}
        nextName={phoneField}
        label={t('settings.profile.name')}
        isRequired
        autoComplete="name"
        autoCapitalize="words"
      />
      <PhoneField
        form={form}
        name={phoneField}
        label={t('settings.profile.phone')}
        hint={t('settings.profile.phoneHint')}
        autoComplete="tel"
      />
    </>
  );
}

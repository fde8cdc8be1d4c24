import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { TitleBlock } from '@/components/ui/title-block';
import { MAX_LENGTH } from '@/constants/limits';
import { extractMagicToken } from '@/lib/emails';

import { LeaveLinkButton } from './leave-link-button';

export function PasteLinkForm(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const form = useForm({ defaultValues: { link: '' } });
  const openLink = (): void =>
    void form.handleSubmit(({ link }) =>
      router.setParams({ token: extractMagicToken(link) ?? '' }),
    )();
  return (
    <>
      <TitleBlock title={t('auth.pasteLink.title')} subtitle={t('auth.pasteLink.subtitle')} />
      <FormTextField
        form={form}
        name="link"
        label={t('auth.pasteLink.label')}
        isRequired
        validate={(link) =>
          extractMagicToken(link) === null ? t('auth.pasteLink.invalid') : undefined
        }
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_LENGTH.longText}
        returnKeyType="go"
        onSubmitEditing={openLink}
      />
      <Button label={t('common.continue')} onPress={openLink} />
      <LeaveLinkButton />
    </>
  );
}

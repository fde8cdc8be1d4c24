import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { requestSignInLink, signInWithPassword } from '@/api/auth';
import { Api } from '@/api/client';
import { FormTextField } from '@/components/forms/form-text-field';
import { PasswordField } from '@/components/forms/typed-fields';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Caption, Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { MAX_LENGTH } from '@/constants/limits';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDeviceServices } from '@/hooks/use-device-services';
import { useRuntimeState } from '@/hooks/use-runtime';
import { useCompleteSignIn } from '@/hooks/use-sign-in';
import { isEmailAddress } from '@/lib/emails';

type SignInMethod = 'password' | 'link';

function SignOutNotice(): ReactNode {
  const { t } = useTranslation();
  const signOutCode = useRuntimeState((state) => state.signOutCode);
  if (signOutCode === null) return null;
  const reason = signOutCode === 'member_deactivated' ? 'accessEnded' : 'expired';
  return (
    <Notice
      tone="warning"
      title={t(`auth.${reason}.title`)}
      message={t(`auth.${reason}.message`)}
    />
  );
}

export function SignInForm(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useDeviceServices();
  const completeSignIn = useCompleteSignIn();
  const memberId = useRuntimeState((state) => state.ownerMemberId);
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const [method, setMethod] = useState<SignInMethod | null>(null);
  const [linkEmail, setLinkEmail] = useState<string | null>(null);

  const {
    runAction: submitForm,
    isRunning,
    error,
  } = useAsyncAction(async (nextMethod: SignInMethod) => {
    const api = new Api(services);
    setMethod(nextMethod);
    setLinkEmail(null);
    if (nextMethod === 'password') {
      await form.handleSubmit(async (values) =>
        completeSignIn(await signInWithPassword(api, { ...values, memberId })),
      )();
      return;
    }
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = form.getValues('email').trim();
    await requestSignInLink(api, { email, memberId });
    setLinkEmail(email);
  });

  return (
    <>
      <Text role="heading" variant="heading">
        {t('auth.signIn')}
      </Text>
      {method === null && <SignOutNotice />}
      <FormTextField
        form={form}
        name="email"
        nextName="password"
        label={t('auth.email')}
        isRequired
        validate={(email) => (isEmailAddress(email) ? undefined : t('common.validation.email'))}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_LENGTH.email}
      />
      <PasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={() => submitForm('password')}
      />
      <ErrorNotice error={error} />
      {linkEmail !== null && (
        <Notice
          tone="success"
          title={t('auth.linkSent.title')}
          message={t('auth.linkSent.message', { email: linkEmail })}
        />
      )}
      <Button
        label={t('auth.signIn')}
        isLoading={isRunning && method === 'password'}
        onPress={() => submitForm('password')}
      />
      <Button
        label={t('auth.emailLink')}
        icon="mail-outline"
        tone="secondary"
        isLoading={isRunning && method === 'link'}
        onPress={() => submitForm('link')}
      />
      <Column gap="xs">
        <Caption isCentered>{t('auth.newHere')}</Caption>
        <TextButton label={t('auth.haveLink')} onPress={() => router.push('/magic')} />
      </Column>
    </>
  );
}

import { useRouter } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signInWithMagicToken } from '@/api/auth';
import { Api } from '@/api/client';
import { isSignInRefusal } from '@/api/errors';
import type { SignInResponse } from '@/api/schema';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { TitleBlock } from '@/components/ui/title-block';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDeviceServices } from '@/hooks/use-device-services';
import { useRuntime } from '@/hooks/use-runtime';
import { useCompleteSignIn } from '@/hooks/use-sign-in';
import { useShowToast } from '@/hooks/use-toast';

import { LeaveLinkButton } from './leave-link-button';

export function MagicSignIn({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const runtime = useRuntime();
  const services = useDeviceServices();
  const completeSignIn = useCompleteSignIn();
  const showToast = useShowToast();
  // A link must not replace a sign-in without the user's consent.
  const [needsConsent] = useState(() => runtime.store.getState().memberSession !== null);
  const [isComplete, setIsComplete] = useState(false);
  // `token` is single-use, so a second attempt reuses the first response.
  const credentialsRef = useRef<SignInResponse>(null);

  const {
    runAction: signIn,
    isRunning,
    error,
  } = useAsyncAction(async () => {
    credentialsRef.current ??= await signInWithMagicToken(new Api(services), token);
    const credentials = credentialsRef.current;
    const isSignedIn = await completeSignIn(credentials);
    setIsComplete(isSignedIn);
    if (!isSignedIn || credentials.needsWelcome) return;
    showToast({
      message: t('auth.magic.signedIn'),
      action: {
        label: t('auth.magic.setPassword'),
        onPress: () => router.push('/settings/password'),
      },
    });
  });

  const signInOnOpen = useEffectEvent(signIn);
  useEffect(() => {
    if (!needsConsent) signInOnOpen();
  }, [needsConsent]);

  useEffect(() => {
    if (isComplete) router.dismissTo('/');
  }, [isComplete, router]);

  return (
    <>
      <TitleBlock
        title={t('auth.magic.title')}
        subtitle={needsConsent ? t('auth.magic.replacesSignIn') : undefined}
      />
      {isSignInRefusal(error) ? (
        <Notice
          tone="danger"
          title={t('errors.codes.invalid_credentials')}
          message={t('auth.magic.refusalAdvice')}
        />
      ) : (
        <>
          <ErrorNotice error={error} />
          <Button
            label={error === null ? t('common.continue') : t('common.retry')}
            isLoading={isRunning}
            onPress={() => signIn()}
          />
        </>
      )}
      <LeaveLinkButton />
    </>
  );
}

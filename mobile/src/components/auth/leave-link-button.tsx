import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useRuntimeState } from '@/hooks/use-runtime';

export function LeaveLinkButton(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isSignedIn = useRuntimeState((state) => state.memberSession !== null);
  return (
    <Button
      label={isSignedIn ? t('common.goHome') : t('auth.backToSignIn')}
      tone="secondary"
      onPress={() => router.dismissTo(isSignedIn ? '/' : '/sign-in')}
    />
  );
}

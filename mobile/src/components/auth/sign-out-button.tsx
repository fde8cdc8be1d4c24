import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useShowError } from '@/hooks/use-error-message';
import { useRuntime } from '@/hooks/use-runtime';
import { useConfirmDiscardUnsent } from '@/hooks/use-sign-in';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const confirmDiscardUnsent = useConfirmDiscardUnsent();
  const { runAction: signOut, isRunning } = useAsyncAction(async () => {
    if (await confirmDiscardUnsent()) await runtime.signOut();
  }, useShowError());
  return (
    <Button
      label={t('auth.signOut')}
      icon="log-out-outline"
      tone="secondary"
      isLoading={isRunning}
      onPress={() => signOut()}
    />
  );
}

import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

import { MessageScreen } from './message-screen';

/** Shown after a render error. The runtime lives above the router, so the outbox keeps sending. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  function returnToHome(): void {
    router.replace('/');
    void retry();
  }

  return (
    <MessageScreen
      icon="bandage-outline"
      title={t('errors.render.title')}
      message={t('errors.render.message')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={() => void retry()} />
      <Button label={t('common.goHome')} tone="secondary" onPress={returnToHome} />
    </MessageScreen>
  );
}

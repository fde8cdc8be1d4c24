import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useConfirm } from '@/hooks/use-confirm';
import { useDeviceServices } from '@/hooks/use-device-services';
import { runBestEffort } from '@/sync/retry';

import { MessageScreen } from './message-screen';

export function LaunchFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const { deleteDatabase } = useDeviceServices();
  const confirmAction = useConfirm();

  async function resetStorage(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('errors.launch.resetTitle'),
      message: t('errors.launch.resetMessage'),
      confirmLabel: t('errors.launch.reset'),
    });
    if (!isConfirmed) return;
    await deleteDatabase();
    onRetry();
  }

  return (
    <MessageScreen
      icon="warning-outline"
      title={t('errors.launch.title')}
      message={t('errors.launch.message')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      <Button
        label={t('errors.launch.reset')}
        tone="secondary"
        onPress={() => runBestEffort(resetStorage())}
      />
    </MessageScreen>
  );
}

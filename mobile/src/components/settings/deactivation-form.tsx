import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api/api-context';
import { deactivateAccount } from '@/api/auth';
import { OfflineHint } from '@/components/forms/submit-button';
import { Button } from '@/components/ui/button';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Footer } from '@/components/ui/footer';
import { ListCard } from '@/components/ui/list-card';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useIsOffline } from '@/hooks/use-member-session';
import { useRuntime } from '@/hooks/use-runtime';
import { useConfirmDiscardUnsent } from '@/hooks/use-sign-in';

export function DeactivationForm(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const runtime = useRuntime();
  const isOffline = useIsOffline();
  const confirmAction = useConfirm();
  const confirmDiscardUnsent = useConfirmDiscardUnsent();
  const [erasesPersonalData, setErasesPersonalData] = useState(false);

  const {
    runAction: confirmDeactivation,
    isRunning,
    error,
  } = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('settings.deactivate.confirmTitle'),
      message: t('settings.deactivate.confirmMessage'),
      confirmLabel: t('settings.deactivate.confirm'),
    });
    if (!isConfirmed || !(await confirmDiscardUnsent())) return;
    await deactivateAccount(api, erasesPersonalData);
    await runtime.handleUnauthorized('member_deactivated');
  });

  return (
    <>
      <ScrollContent>
        <EmptyState
          icon="exit-outline"
          title={t('settings.deactivate.heading')}
          message={t('settings.deactivate.message')}
        />
        <ListCard>
          <CheckboxRow
            title={t('settings.deactivate.erase')}
            isChecked={erasesPersonalData}
            onPress={() => setErasesPersonalData(!erasesPersonalData)}
          />
        </ListCard>
      </ScrollContent>
      <Footer>
        <ErrorNotice error={error} />
        <OfflineHint />
        <Button
          label={t('settings.deactivate.title')}
          tone="live"
          isLoading={isRunning}
          disabled={isOffline}
          onPress={() => confirmDeactivation()}
        />
      </Footer>
    </>
  );
}

import { useTranslation } from 'react-i18next';

import type { ConfirmationOptions } from '@/device/device-services';

import { useDeviceServices } from './use-device-services';

type Confirmation = Pick<ConfirmationOptions, 'title' | 'message' | 'confirmLabel'> &
  Partial<ConfirmationOptions>;

/** Returns a function that shows the system's confirmation dialog, destructive by default. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useDeviceServices();
  return (confirmation) =>
    requestConfirmation({ cancelLabel: t('common.cancel'), isDestructive: true, ...confirmation });
}

export function useConfirmDiscardEdits(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  return () =>
    confirmAction({
      title: t('common.discardEdits.title'),
      message: t('common.discardEdits.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.discardEdits.cancel'),
    });
}

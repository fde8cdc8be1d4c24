import { startOfDay } from 'date-fns/startOfDay';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './use-confirm';
import { useFormatter } from './use-formatter';
import { useNow } from './use-now';

/** Returns a function that resolves to true for today or later, and asks about an earlier day. */
export function useConfirmPastDate(): (date: Date) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const confirmAction = useConfirm();
  const nowMs = useNow();
  return async (date) =>
    date >= startOfDay(nowMs) ||
    confirmAction({
      title: t('common.pastDate'),
      message: formatFullDate(date),
      confirmLabel: t('common.saveAnyway'),
      isDestructive: false,
    });
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingSession } from '@/api/schema';
import { Notice } from '@/components/ui/notice';
import { useRole } from '@/hooks/use-division-data';
import { isAdmin } from '@/lib/roles';

export function SessionStatusNotice({
  status,
  cancellationReason,
}: Pick<TrainingSession, 'status' | 'cancellationReason'>): ReactNode {
  const { t } = useTranslation();
  const role = useRole();
  if (status === 'cancelled')
    return (
      <Notice
        tone="danger"
        icon="close-circle"
        title={t('sessions.cancelled')}
        message={cancellationReason}
      />
    );
  if (status !== 'ended') return null;
  return (
    <Notice
      tone="neutral"
      icon="flag"
      title={isAdmin(role) ? t('sessions.endedForAdmin') : t('sessions.endedNotice')}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';

export function NoLinkedPlayers(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="neutral"
      title={t('responses.noChildren.title')}
      message={t('responses.noChildren.message')}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';

export function LiveChip(): ReactNode {
  const { t } = useTranslation();
  return <Chip label={t('live.badge')} icon="radio-button-on" tone="live" />;
}

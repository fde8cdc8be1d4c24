import { useTranslation } from 'react-i18next';

import { type Formatter, getFormatter } from '@/i18n/formatter';

export function useFormatter(): Formatter {
  return getFormatter(useTranslation().i18n.language);
}

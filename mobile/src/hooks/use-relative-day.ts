import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { useFormatter } from './use-formatter';
import { useNow } from './use-now';

const MAX_WEEKDAY_AGE_DAYS = 6;

/** Returns a formatter of past dates: "today", "yesterday", "Tuesday" or "4 Jan". */
export function useRelativeDay(): (date: string) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  return (date) => {
    const ageInDays = differenceInCalendarDays(nowMs, date);
    if (ageInDays <= 0) return t('common.today');
    if (ageInDays === 1) return t('common.yesterday');
    return ageInDays <= MAX_WEEKDAY_AGE_DAYS
      ? formatter.formatWeekday(date)
      : formatter.formatDayAndMonth(date);
  };
}

import { getCalendars, getLocales } from 'expo-localization';

import type { Language } from '@/api/schema';
import { convertToCents } from '@/lib/money';

type DateValue = Date | number | string;
type FormatDate = (date: DateValue) => string;

/** Formats dates, numbers and money for the app's language in the phone's region. */
export interface Formatter {
  locale: string;
  /** "10:00" */
  formatTime: FormatDate;
  /** "Sat 16 Jan" */
  formatDay: FormatDate;
  /** "Sat 16 Jan · 10:00" */
  formatDayAndTime: FormatDate;
  /** "Sat 16 Jan 2027" */
  formatFullDate: FormatDate;
  /** "16 Jan" */
  formatDayAndMonth: FormatDate;
  /** "January 2027" */
  formatMonth: FormatDate;
  /** "Saturday" */
  formatWeekday: FormatDate;
  /** "Sat" */
  formatShortWeekday: FormatDate;
  /** "3.1" */
  formatDecimal: (value: number) => string;
  /** "88%" for 0.875 */
  formatPercent: (fraction: number) => string;
  /** "£5,580" or "£12.50" */
  formatMoney: (amount: string, currency: string) => string;
}

export function getDeviceLanguage(): Language {
  const preferred = getLocales().find(
    ({ languageCode }) => languageCode === 'en' || languageCode === 'es',
  );
  return preferred?.languageCode === 'es' ? 'es' : 'en';
}

/** Creates each value on first use, since constructing an Intl format is slow. */
function memoize<Value>(createValue: (key: string) => Value): (key: string) => Value {
  const valueByKey = new Map<string, Value>();
  return (key) => {
    const value = valueByKey.get(key) ?? createValue(key);
    valueByKey.set(key, value);
    return value;
  };
}

function createFormatter(language: string): Formatter {
  const { regionCode } = getLocales()[0];
  const locale = regionCode ? `${language}-${regionCode}` : language;

  function createDateFormat(options: Intl.DateTimeFormatOptions): FormatDate {
    const getFormat = memoize((tag) => new Intl.DateTimeFormat(tag, options));
    return (date) =>
      getFormat(locale)
        .format(new Date(date))
        .replace(/^(\p{L}+\.?),/u, '$1');
  }
  function createNumberFormat(options: Intl.NumberFormatOptions): (value: number) => string {
    const getFormat = memoize((tag) => new Intl.NumberFormat(tag, options));
    return (value) => getFormat(locale).format(value);
  }
  const getMoneyFormats = memoize((currency) => ({
    formatWhole: createNumberFormat({
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    }),
    formatExact: createNumberFormat({
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits: 2,
    }),
  }));
  const hourCycle = getCalendars()[0].uses24hourClock === false ? 'h12' : 'h23';
  const formatTime = createDateFormat({ hour: 'numeric', minute: '2-digit', hourCycle });
  const formatDay = createDateFormat({ weekday: 'short', day: 'numeric', month: 'short' });

  return {
    locale,
    formatTime,
    formatDay,
    formatDayAndTime: (date) => `${formatDay(date)} · ${formatTime(date)}`,
    formatFullDate: createDateFormat({
      weekday: 'short',
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    }),
    formatDayAndMonth: createDateFormat({ day: 'numeric', month: 'short' }),
    formatMonth: createDateFormat({ month: 'long', year: 'numeric' }),
    formatWeekday: createDateFormat({ weekday: 'long' }),
    formatShortWeekday: createDateFormat({ weekday: 'short' }),
    formatDecimal: createNumberFormat({ minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    formatPercent: createNumberFormat({ style: 'percent' }),
    formatMoney: (amount, currency) => {
      const { formatWhole, formatExact } = getMoneyFormats(currency);
      return (convertToCents(amount) % 100 === 0 ? formatWhole : formatExact)(Number(amount));
    },
  };
}

export const getFormatter = memoize(createFormatter);

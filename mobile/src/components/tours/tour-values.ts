import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { getLocales } from 'expo-localization';

import type { NewTour, Tour } from '@/api/schema';
import { formatAmountInput, requireAmount } from '@/lib/money';
import { getDepartureDate } from '@/lib/tours';

const COMMON_CURRENCIES = [
  'GBP',
  'EUR',
  'ARS',
  'USD',
  'UYU',
  'CLP',
  'PYG',
  'BRL',
  'COP',
  'PEN',
  'MXN',
  'CAD',
  'AUD',
  'NZD',
  'ZAR',
  'JPY',
] as const;
const DEFAULT_LEAD_MONTHS = 3;

export interface TourValues {
  name: string;
  departDate: Date;
  targetAmount: string;
  currency: string;
  documentKinds: { name: string }[];
}

export function buildTourValues(tour: Tour | undefined, locale: string, nowMs: number): TourValues {
  return {
    name: tour?.name ?? '',
    departDate: tour ? getDepartureDate(tour) : addMonths(nowMs, DEFAULT_LEAD_MONTHS),
    targetAmount: tour ? formatAmountInput(tour.targetAmount, locale) : '',
    currency: tour?.currency ?? getLocales()[0].currencyCode ?? COMMON_CURRENCIES[0],
    documentKinds: (tour?.documentKinds ?? []).map((name) => ({ name })),
  };
}

export function listCurrencies(initialCurrency: string): string[] {
  return [...new Set([initialCurrency, ...COMMON_CURRENCIES])];
}

export function parseTourValues(values: TourValues, locale: string): Omit<NewTour, 'id'> {
  return {
    name: values.name.trim(),
    departDate: formatISO(values.departDate, { representation: 'date' }),
    targetAmount: requireAmount(values.targetAmount, locale),
    currency: values.currency,
    documentKinds: values.documentKinds.map(({ name }) => name.trim()),
  };
}

// An amount is a decimal string, as in the API. Arithmetic uses integer cents.
import { sumBy } from './collections';

const MAX_INTEGER_DIGITS = 12;

export function convertToCents(amount: string): number {
  const [integerDigits = '0', fractionDigits = ''] = amount.split('.');
  return Number(integerDigits + fractionDigits.padEnd(2, '0'));
}

export function convertToAmount(cents: number): string {
  const digits = String(cents).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function sumAmounts(amounts: readonly string[]): string {
  return convertToAmount(sumBy(amounts, convertToCents));
}

function getDecimalSeparator(locale: string): '.' | ',' {
  return new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
}

const UNGROUPED_AMOUNT = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED_AMOUNT_BY_DECIMAL_SEPARATOR = {
  '.': /^([1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d{0,2}))?$/,
  ',': /^([1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d{0,2}))?$/,
};

/**
 * Returns the positive amount that `text` means in `locale`, or null. Either separator can precede
 * one or two decimals, because a keypad may offer only the other one.
 */
export function parseAmount(text: string, locale: string): string | null {
  const numberText = text.replace(/^[\s$£€]+|[\s$£€]+$/g, '');
  const groupedAmount = GROUPED_AMOUNT_BY_DECIMAL_SEPARATOR[getDecimalSeparator(locale)];
  const [, integerText = '', fractionDigits = ''] =
    UNGROUPED_AMOUNT.exec(numberText) ?? groupedAmount.exec(numberText) ?? [];
  const integerDigits = integerText.replace(/\D/g, '');
  const cents = convertToCents(`${integerDigits}.${fractionDigits}`);
  return cents > 0 && integerDigits.length <= MAX_INTEGER_DIGITS ? convertToAmount(cents) : null;
}

/** Like `parseAmount`, for `text` that a form has validated. */
export function requireAmount(text: string, locale: string): string {
  const amount = parseAmount(text, locale);
  if (amount === null) throw new RangeError(`text "${text}" is not an amount in locale ${locale}`);
  return amount;
}

/** Returns `amount` as a user of `locale` would type it. */
export function formatAmountInput(amount: string, locale: string): string {
  return amount.replace(/\.00$/, '').replace('.', getDecimalSeparator(locale));
}

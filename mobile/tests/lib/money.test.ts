import fc from 'fast-check';

import {
  convertToAmount,
  convertToCents,
  formatAmountInput,
  parseAmount,
  requireAmount,
  sumAmounts,
} from '@/lib/money';

describe('parseAmount', () => {
  it.each([
    ['5.000', 'es-AR', '5000.00'],
    ['5,000', 'en-GB', '5000.00'],
    ['1.234.567,89', 'es-AR', '1234567.89'],
    ['1,234,567.89', 'en-GB', '1234567.89'],
    ['5,000', 'es-MX', '5000.00'],
    ['5 000,5', 'es-ES', '5000.50'],
    ['12.5', 'es-AR', '12.50'],
    ['12,50', 'en-GB', '12.50'],
    [' £25 ', 'en-GB', '25.00'],
    ['$ 5.000', 'es-AR', '5000.00'],
    ['.05', 'en-GB', '0.05'],
    ['12.', 'en-GB', '12.00'],
  ])('reads "%s" in %s as %s', (text, locale, amount) => {
    expect(parseAmount(text, locale)).toBe(amount);
  });

  it.each([
    ['5.000', 'en-GB'],
    ['5,000', 'es-AR'],
  ])('rejects "%s" in %s, where it has three decimals', (text, locale) => {
    expect(parseAmount(text, locale)).toBeNull();
  });

  it.each(['', '.', '0', '0.00', '-5', '5e3', 'five', '1,23,456', '1.2.3'])(
    'rejects "%s"',
    (text) => {
      expect(parseAmount(text, 'en-GB')).toBeNull();
    },
  );

  it.each(['en-GB', 'es-AR'])('reads back every amount formatted for input in %s', (locale) => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10 ** 14 - 1 }).map(convertToAmount), (amount) => {
        expect(parseAmount(formatAmountInput(amount, locale), locale)).toBe(amount);
      }),
      { seed: 1823, numRuns: 300 },
    );
  });
});

describe('requireAmount', () => {
  it('throws for text that is not an amount', () => {
    expect(() => requireAmount('five', 'en-GB')).toThrow(RangeError);
  });
});

describe('formatAmountInput', () => {
  it.each([
    ['5000.00', 'en-GB', '5000'],
    ['12.50', 'es-AR', '12,50'],
  ])('formats %s in %s as %s', (amount, locale, text) => {
    expect(formatAmountInput(amount, locale)).toBe(text);
  });
});

describe('convertToCents', () => {
  it.each([
    ['5000', 500_000],
    ['1.1', 110],
    ['19.99', 1999],
  ])('converts %s to exactly %i', (amount, cents) => {
    expect(convertToCents(amount)).toBe(cents);
  });
});

describe('sumAmounts', () => {
  it.each([
    [[], '0.00'],
    [['0.10', '0.20'], '0.30'],
    [['999999999999.98', '0.01'], '999999999999.99'],
  ])('sums %j to exactly %s', (amounts, total) => {
    expect(sumAmounts(amounts)).toBe(total);
  });
});

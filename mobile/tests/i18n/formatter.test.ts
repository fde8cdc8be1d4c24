/** Loads a fresh module, since `getFormatter` caches by language. */
function loadFormatterModule(locales, uses24hourClock = true): typeof import('@/i18n/formatter') {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({
    getLocales: () => locales,
    getCalendars: () => [{ uses24hourClock }],
  }));
  return jest.requireActual('@/i18n/formatter');
}

const FORMATTER_BY_LOCALE = {
  'en-GB': loadFormatterModule([{ regionCode: 'GB' }]).getFormatter('en'),
  'en-US': loadFormatterModule([{ regionCode: 'US' }], false).getFormatter('en'),
  'es-AR': loadFormatterModule([{ regionCode: 'AR' }]).getFormatter('es'),
};

/** ICU versions differ in which kind of space they use. */
function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

describe('getFormatter', () => {
  it.each([
    ['en-GB', 'Sat 16 Jan · 18:05'],
    ['en-US', 'Sat Jan 16 · 6:05 PM'],
    ['es-AR', 'sáb 16 ene · 18:05'],
  ])('formats a day and time in %s as "%s"', (locale, text) => {
    expect(normalizeSpaces(FORMATTER_BY_LOCALE[locale].formatDayAndTime('2027-01-16T18:05'))).toBe(
      text,
    );
  });

  it.each([
    ['en-GB', 'January 2027'],
    ['es-AR', 'enero de 2027'],
  ])('formats a month in %s as "%s"', (locale, text) => {
    expect(FORMATTER_BY_LOCALE[locale].formatMonth('2027-01-16T18:05')).toBe(text);
  });

  it.each([
    ['5580.00', 'GBP', 'en-GB', '£5,580'],
    ['12.50', 'GBP', 'en-GB', '£12.50'],
    ['999999999999.99', 'USD', 'en-US', '$999,999,999,999.99'],
    ['5000.00', 'ARS', 'es-AR', '$ 5.000'],
    ['5000.05', 'USD', 'es-AR', 'US$ 5.000,05'],
  ])('formats %s %s in %s as "%s"', (amount, currency, locale, text) => {
    expect(normalizeSpaces(FORMATTER_BY_LOCALE[locale].formatMoney(amount, currency))).toBe(text);
  });

  it.each([
    ['en-GB', '3.1'],
    ['en-US', '3.1'],
    ['es-AR', '3,1'],
  ])('formats 3.14 in %s as "%s"', (locale, text) => {
    expect(FORMATTER_BY_LOCALE[locale].formatDecimal(3.14)).toBe(text);
  });

  it('rounds a fraction to a whole percentage', () => {
    expect(FORMATTER_BY_LOCALE['en-GB'].formatPercent(0.875)).toBe('88%');
  });

  it("shows a UTC timestamp in the phone's time zone", () => {
    expect(FORMATTER_BY_LOCALE['en-GB'].formatTime('2027-07-10T09:00:00Z')).toBe('10:00');
  });

  it("follows the phone's 24-hour setting over the region's default", () => {
    const { getFormatter } = loadFormatterModule([{ regionCode: 'US' }], true);

    expect(getFormatter('en').formatTime('2027-01-16T18:05')).toBe('18:05');
  });

  it('uses the language alone when the phone has no region', () => {
    expect(loadFormatterModule([{ regionCode: null }]).getFormatter('es').locale).toBe('es');
  });
});

describe('getDeviceLanguage', () => {
  it.each([
    [['es', 'en'], 'es'],
    [['en', 'es'], 'en'],
    [['ca', 'es'], 'es'],
    [['fr'], 'en'],
  ])('resolves the preferences %j to %s', (languageCodes, language) => {
    const { getDeviceLanguage } = loadFormatterModule(
      languageCodes.map((languageCode) => ({ languageCode })),
    );

    expect(getDeviceLanguage()).toBe(language);
  });
});

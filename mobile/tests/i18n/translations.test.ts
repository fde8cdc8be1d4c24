import { en } from '@/i18n/en';
import { es } from '@/i18n/es';

import openApi from '../../../services/api/openapi.json';

/** Returns each string of `resource` with its dotted key. */
function listEntries(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(resource) {
  return Object.fromEntries(
    listEntries(resource).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );
}

describe('the translations', () => {
  it('have the same keys and placeholders in English and Spanish', () => {
    expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
  });
});

describe.each([
  ['English', en],
  ['Spanish', es],
])('%s', (_language, resource) => {
  it("translates exactly the API's error codes", () => {
    expect(new Set(Object.keys(resource.errors.codes))).toEqual(
      new Set(openApi.components.schemas.ErrorCode.enum),
    );
  });

  it('has a plural form for every singular form', () => {
    const keys = listEntries(resource).map(([key]) => key);

    const unpairedKeys = keys.filter((key) => !keys.includes(key.replace(/_one$/, '_other')));

    expect(unpairedKeys).toEqual([]);
  });
});

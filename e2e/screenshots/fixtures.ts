import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/api-process';
import { en } from '../../mobile/src/i18n/en';
import { es } from '../../mobile/src/i18n/es';
import { seedDivision } from '../support/api-client';
import { test as phoneTest } from '../support/fixtures';

const VARIANT_BY_PROJECT = {
  en: { messages: en, colorSchemes: ['dark', 'light'], hasLongNames: false },
  es: { messages: es, colorSchemes: ['light'], hasLongNames: true },
};
const QUIET_PERIOD_MS = 150;

function waitUntilSettled(phone) {
  return phone.evaluate(
    (quietPeriodMs) =>
      new Promise((resolve) => {
        let timeout = setTimeout(resolve, quietPeriodMs);
        new MutationObserver(() => {
          clearTimeout(timeout);
          timeout = setTimeout(resolve, quietPeriodMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
      }),
    QUIET_PERIOD_MS,
  );
}

async function listViolations(phone) {
  const { violations } = await new AxeBuilder({ page: phone }).setLegacyMode().analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

export const test = phoneTest.extend({
  variant: ({ locale }, provideFixture) => provideFixture(VARIANT_BY_PROJECT[locale.split('-')[0]]),
  messages: ({ variant }, provideFixture) => provideFixture(variant.messages),
  seedVariant: ({ variant }, provideFixture) =>
    provideFixture((options) => seedDivision({ hasLongNames: variant.hasLongNames, ...options })),

  /** Saves the screen in each color scheme, and fails the test on an accessibility violation. */
  captureScreen: ({ variant }, provideFixture, { project }) =>
    provideFixture(async (phone, name, { isLoading = false } = {}) => {
      await expect(phone.getByRole('heading').first()).toBeVisible();
      if (!isLoading) await expect(phone.getByRole('progressbar')).toHaveCount(0);
      for (const colorScheme of variant.colorSchemes) {
        await phone.emulateMedia({ colorScheme });
        await waitUntilSettled(phone);
        await phone.screenshot({
          path: path.join(
            ROOT_DIRECTORY,
            'screenshots',
            `${project.name}-${colorScheme}`,
            `${name}.png`,
          ),
        });
        expect.soft(await listViolations(phone), `${name} (${colorScheme})`).toEqual([]);
      }
    }),
});

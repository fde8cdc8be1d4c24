import { expect, test as baseTest } from '@playwright/test';

import { buildStorageState, submitSignIn } from './phone';

export const test = baseTest.extend({
  /** Opens the app on a phone of its own, signed in as `account` if one is given. */
  openPhone: async ({ browser }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(async (account, contextOptions) => {
      const context = await browser.newContext({
        storageState: buildStorageState(),
        ...contextOptions,
      });
      contexts.push(context);
      const phone = await context.newPage();
      phone.on('pageerror', (error) => pageErrors.push(error.message));
      await phone.goto('/');
      if (account) {
        await submitSignIn(phone, account);
        await expect(phone.getByRole('tab', { selected: true })).toBeVisible();
      }
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

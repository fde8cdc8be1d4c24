import { expect } from '@playwright/test';

import { seedDivision } from '../support/api-client';
import { test } from '../support/fixtures';
import { getFirstLink, getMagicPath, waitForEmail } from '../support/mailbox';
import {
  confirmDialog,
  disconnectPhone,
  getButton,
  openSetting,
  openTab,
  restartApp,
  submitSignIn,
} from '../support/phone';

test('a user who deactivates their account is signed out and cannot sign in again', async ({
  openPhone,
}) => {
  const { coach } = await seedDivision({ isEmpty: true });
  const phone = await openPhone(coach);
  await openSetting(phone, 'Deactivate account');
  // Settings has a button of the same name, so the next screen must be open first.
  await expect(phone.getByRole('checkbox')).toBeVisible();

  await getButton(phone, 'Deactivate account').click();
  await confirmDialog(phone, 'Deactivate');
  await submitSignIn(phone, coach);

  await expect(phone.getByRole('alert')).toContainText('Invitation not found or expired');
});

test('signing out invalidates the token on the server', async ({ openPhone }) => {
  const { coach } = await seedDivision({ isEmpty: true });
  const phone = await openPhone(coach);
  coach.token = JSON.parse(await phone.evaluate(() => localStorage.getItem('credentials'))).token;

  await openSetting(phone, 'Sign out');

  await expect
    .poll(() => coach.getSnapshot().catch(String))
    .toEqual(expect.stringContaining('token_revoked'));
});

test('signing out with no signal asks before discarding unsent changes', async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision()).family);
  await disconnectPhone(phone);
  await phone.getByRole('radio', { name: 'Orla Doyle: Coming' }).click();

  await openSetting(phone, 'Sign out');

  await expect(phone.getByRole('alertdialog', { name: 'Discard 1 unsent change?' })).toBeVisible();
});

test('an emailed sign-in link, pasted into the app, resets the password', async ({ openPhone }) => {
  const { coach } = await seedDivision({ isEmpty: true });
  const phone = await openPhone();
  await phone.getByRole('textbox', { name: 'Email' }).fill(coach.email);
  await getButton(phone, 'Email me a sign-in link').click();
  const link = getFirstLink(await waitForEmail(coach.email, /sign-in link/));

  await getButton(phone, 'I have a link').click();
  await phone.getByRole('textbox', { name: 'Link' }).fill(link.href);
  await getButton(phone, 'Continue').click();
  await getButton(phone, 'New password').click();
  await phone.getByLabel('New password').fill('a new password');
  await getButton(phone, 'Change password').click();
  await expect(phone.getByRole('status')).toHaveText('Password changed');

  const otherPhone = await openPhone({ email: coach.email, password: 'a new password' });
  await expect(otherPhone.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a parent in two divisions switches between them', async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision({ hasSecondDivision: true })).family);

  await getButton(phone, 'U12: switch division').click();
  await phone.getByRole('radio', { name: 'U9' }).click();

  await expect(phone.getByRole('radiogroup', { name: 'Cian Doyle' })).toBeVisible();
});

test('a signed-in parent joins a second division from its invitation', async ({ openPhone }) => {
  const [{ family }, { admin }] = await Promise.all([
    seedDivision({ isEmpty: true }),
    seedDivision({ isEmpty: true, name: 'U9' }),
  ]);
  const phone = await openPhone(family);
  await admin.sendRequest('POST', '/members', { emails: [family.email], role: 'family' });

  await phone.goto(getMagicPath(await waitForEmail(family.email, /invited/)));
  await getButton(phone, 'Continue').click();
  await getButton(phone, 'Get started').click();

  await expect(getButton(phone, 'U9: switch division')).toBeVisible();
});

test('the chosen language survives a restart', async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision({ isEmpty: true })).family);
  await getButton(phone, 'Settings').click();
  await openTab(phone, 'Español');
  await expect(getButton(phone, 'Cerrar sesión')).toBeVisible();

  await restartApp(phone);

  await expect(phone.getByRole('tab')).toContainText(['Inicio', 'Agenda', 'Giras', 'Salud']);
});

test('a member turns session emails off in Settings', async ({ openPhone }) => {
  const { family } = await seedDivision({ isEmpty: true });
  const phone = await openPhone(family);
  await getButton(phone, 'Settings').click();

  await phone.getByRole('switch', { name: 'Session emails' }).click();

  await expect
    .poll(() => family.sendRequest('GET', '/account'))
    .toMatchObject({ sessionEmailsEnabled: false });
});

import { expect } from '@playwright/test';

import { seedDivision } from '../support/api-client';
import { test } from '../support/fixtures';
import { confirmDialog, disconnectPhone, getButton, openTab, restartApp } from '../support/phone';

test('allergies are one tap from Home after a restart with no signal', async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision()).coach);
  await disconnectPhone(phone);
  await restartApp(phone);

  await openTab(phone, 'Medical');

  await expect(phone.getByRole('button', { name: 'Eli Novak' })).toContainText(
    'Peanuts, wasp stings',
  );
});

test('the doctor is two taps from Home', async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision()).family);

  await openTab(phone, 'Medical');
  await getButton(phone, 'Call Dr Helen Park').tap();

  await expect(phone.getByRole('alertdialog', { name: 'Phone call' })).toContainText(
    '07700 900118',
  );
});

test('the admin adds a medical contact', async ({ openPhone }) => {
  const { admin, family } = await seedDivision({ isEmpty: true });
  const phone = await openPhone(admin);
  await openTab(phone, 'Medical');

  await getButton(phone, 'Add a contact').click();
  await phone.getByLabel('Name', { exact: true }).fill('Dr Ana Ruiz');
  await phone.getByLabel('Phone', { exact: true }).fill('07700 900999');
  await getButton(phone, 'Save').click();

  await expect
    .poll(async () => (await family.getSnapshot()).roster.medicalContacts)
    .toMatchObject([{ name: 'Dr Ana Ruiz', phone: '07700 900999' }]);
});

test('the admin deletes a medical contact', async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision({ playerCount: 4 })).admin);
  await openTab(phone, 'Medical');

  await getButton(phone, 'Edit Marcus Obi').click();
  await getButton(phone, 'Delete contact').click();
  await confirmDialog(phone, 'Delete');

  await expect(phone.getByRole('button', { name: /^Call / })).toHaveCount(1);
});

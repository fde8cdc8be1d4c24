import { expect } from '@playwright/test';

import { seedDivision } from '../support/api-client';
import { test } from '../support/fixtures';
import { getMagicPath, waitForEmail } from '../support/mailbox';
import {
  completeWelcome,
  confirmDialog,
  disconnectPhone,
  getButton,
  openSetting,
  openTab,
} from '../support/phone';

function openMembers(phone) {
  return openSetting(phone, 'Members');
}

test('an invited parent joins and can answer for the linked child', async ({ openPhone }) => {
  const { admin } = await seedDivision({ playerCount: 4 });
  const email = admin.email.replace('admin', 'grandparent');
  const adminPhone = await openMembers(await openPhone(admin));
  await getButton(adminPhone, 'Invite people').click();
  await adminPhone.getByLabel('Email addresses').fill(email);
  await adminPhone.getByRole('checkbox', { name: 'Eli Novak' }).click();
  await getButton(adminPhone, 'Send invitation').click();

  const phone = await openPhone();
  await phone.goto(getMagicPath(await waitForEmail(email, /invited/)));
  await completeWelcome(phone);

  await expect(phone.getByRole('radio', { name: 'Eli Novak: Coming' })).toBeVisible();
});

test('an invalid address in a list is named under the field', async ({ openPhone }) => {
  const phone = await openMembers(await openPhone((await seedDivision({ isEmpty: true })).admin));
  await getButton(phone, 'Invite people').click();

  await phone.getByLabel('Email addresses').fill('ana@example.com, ben.example.com');
  await getButton(phone, 'Send 2 invitations').click();

  await expect(phone.getByRole('alert')).toHaveText('“ben.example.com” isn’t an email address.');
});

test("a demoted coach's phone stops showing health notes", async ({ openPhone }) => {
  const { admin, coach } = await seedDivision({ playerCount: 4 });
  const [adminPhone, coachPhone] = await Promise.all([
    openPhone(admin).then(openMembers),
    openPhone(coach),
  ]);
  await openTab(coachPhone, 'Medical');
  await expect(coachPhone.getByText('Peanuts')).toBeVisible();

  await adminPhone.getByRole('button', { name: 'Sam Hughes' }).click();
  await adminPhone.getByLabel('Role', { exact: true }).selectOption('family');
  await getButton(adminPhone, 'Save changes').click();

  await expect(coachPhone.getByText('Peanuts')).toBeHidden();
});

test('a revoked member is signed out and told why', async ({ openPhone }) => {
  const { admin, coach } = await seedDivision({ isEmpty: true });
  const [adminPhone, coachPhone] = await Promise.all([
    openPhone(admin).then(openMembers),
    openPhone(coach),
  ]);

  await adminPhone.getByRole('button', { name: 'Sam Hughes' }).click();
  await getButton(adminPhone, 'Revoke access').click();
  await confirmDialog(adminPhone, 'Revoke access');

  await expect(coachPhone.getByText('Your access has ended')).toBeVisible();
});

test('inviting is disabled with no signal, and says why', async ({ openPhone }) => {
  const phone = await openMembers(await openPhone((await seedDivision({ isEmpty: true })).admin));
  await getButton(phone, 'Invite people').click();

  await disconnectPhone(phone);

  await expect(getButton(phone, 'Send invitation')).toBeDisabled();
  await expect(phone.getByText('This needs signal').last()).toBeVisible();
});

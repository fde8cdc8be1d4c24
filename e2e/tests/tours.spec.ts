import { expect } from '@playwright/test';

import { seedDivision } from '../support/api-client';
import { chooseFile, RECEIPT_PATH } from '../support/files';
import { test } from '../support/fixtures';
import {
  confirmDialog,
  disconnectPhone,
  getButton,
  getVisibleText,
  openTab,
  reconnectPhone,
  restartApp,
} from '../support/phone';

/** Seeds a tour on which only Finn Doyle travels, with £120 approved and no consent form. */
function seedTour() {
  return seedDivision({ playerCount: 2, hasTours: true });
}

async function openTour(phone) {
  await phone.getByRole('button', { name: 'Cardiff Festival' }).click();
  return phone;
}

async function sendReceipt(phone, amountText) {
  await getButton(phone, 'Send a receipt: Finn Doyle').click();
  await phone.getByLabel('Amount paid').fill(amountText);
  await chooseFile(phone, 'Choose a photo', RECEIPT_PATH);
  await expect(getButton(phone, 'Choose another')).toBeVisible();
  await getButton(phone, 'Send receipt').click();
}

test('an approved receipt of 5,000 raises the total by 5,000', async ({ openPhone }) => {
  const { headCoach, family } = await seedTour();
  const [staffPhone, phone] = await Promise.all([
    openPhone(headCoach).then(openTour),
    openPhone(family).then(openTour),
  ]);
  await openTab(staffPhone, 'Money');

  await sendReceipt(phone, '5,000');
  await getButton(staffPhone, 'Approve').click();

  await expect(staffPhone.getByText('£5,120of £9,000')).toBeVisible();
});

test('a receipt sent offline survives a restart and counts once', async ({ openPhone }) => {
  const { headCoach, family } = await seedTour();
  const [staffPhone, phone] = await Promise.all([
    openPhone(headCoach).then(openTour),
    openPhone(family).then(openTour),
  ]);
  await openTab(staffPhone, 'Money');
  await disconnectPhone(phone);
  await sendReceipt(phone, '5,000');
  await expect(phone.getByText('Waiting to send')).toBeVisible();

  await restartApp(phone);
  await reconnectPhone(phone);
  await getButton(staffPhone, 'Approve').click();

  await expect(staffPhone.getByText('£5,120of £9,000')).toBeVisible();
  await expect(getButton(staffPhone, 'Approve')).toBeHidden();
});

test('the uploader sees why a receipt was rejected', async ({ openPhone }) => {
  const { headCoach, family } = await seedTour();
  const [staffPhone, phone] = await Promise.all([
    openPhone(headCoach).then(openTour),
    openPhone(family).then(openTour),
  ]);
  await openTab(staffPhone, 'Money');
  await sendReceipt(phone, '60');

  await getButton(staffPhone, 'Reject').click();
  await staffPhone.getByLabel('Reason').fill('The photo is blurred');
  await getButton(staffPhone, 'Reject receipt').click();

  await expect(getVisibleText(phone, 'Reason: The photo is blurred')).toBeVisible();
});

test('a pending receipt can be withdrawn', async ({ openPhone }) => {
  const phone = await openTour(await openPhone((await seedTour()).family));
  await sendReceipt(phone, '60');

  await getButton(phone, 'Withdraw').click();
  await confirmDialog(phone, 'Withdraw');

  await expect(phone.getByRole('group', { name: '£' })).toHaveCount(1);
});

test('a file of another type is refused before it is queued', async ({ openPhone }) => {
  const phone = await openTour(await openPhone((await seedTour()).family));
  await getButton(phone, 'Send a receipt: Finn Doyle').click();

  await chooseFile(phone, 'Choose a file', {
    name: 'receipt.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('plain text'),
  });

  await expect(phone.getByRole('alert')).toContainText('That file isn’t a JPEG, PNG or PDF.');
});

test('staff open the document that a family uploaded', async ({ openPhone }) => {
  const { coach, family } = await seedTour();
  const [staffPhone, phone] = await Promise.all([
    openPhone(coach).then(openTour),
    openPhone(family).then(openTour),
  ]);

  await getButton(phone, 'Upload: Consent form, Finn Doyle').click();
  await chooseFile(phone, 'Choose a file', RECEIPT_PATH);

  await openTab(staffPhone, 'Documents');
  await getButton(staffPhone, 'Finn Doyle').click();
  await staffPhone.getByRole('button', { name: /^Consent form/ }).click();
  await expect(staffPhone.getByRole('img', { name: 'Consent form' })).toBeAttached();
});

test('a cash payment counts at once', async ({ openPhone }) => {
  const phone = await openTour(await openPhone((await seedTour()).headCoach));
  await openTab(phone, 'Money');
  await phone.getByRole('button', { name: 'Finn Doyle' }).click();

  await getButton(phone, 'Record a cash payment').click();
  await phone.getByLabel('Amount paid').fill('30.50');
  await getButton(phone, 'Record payment').click();

  await expect(getVisibleText(phone, '£150.50 approved')).toBeVisible();
});

test('the admin creates a tour', async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision({ isEmpty: true })).admin);
  await openTab(phone, 'Tours');

  await getButton(phone, 'New tour').click();
  await phone.getByLabel('Tour name').fill('Biarritz');
  await phone.getByLabel('Currency').selectOption('EUR');
  await phone.getByLabel('Amount to raise').fill('4,500');
  await getButton(phone, 'Create tour').click();

  await expect(phone.getByRole('button', { name: 'Biarritz' })).toContainText(
    '€0 of €4,500 raised',
  );
});

test('the admin deletes a tour', async ({ openPhone }) => {
  const phone = await openTour(await openPhone((await seedTour()).admin));

  await getButton(phone, 'More actions').click();
  await getButton(phone, 'Delete tour').click();
  await confirmDialog(phone, 'Delete');

  await expect(phone.getByRole('heading', { name: 'No tours planned' })).toBeVisible();
});

test('Undo reopens an approved receipt', async ({ openPhone }) => {
  const phone = await openTour(await openPhone((await seedDivision({ hasTours: true })).headCoach));
  await getButton(phone, 'Approve').first().click();
  await expect(phone.getByRole('heading', { name: 'To review · 2' })).toBeVisible();

  await getButton(phone, 'Undo').click();

  await expect(phone.getByRole('heading', { name: 'To review · 3' })).toBeVisible();
});

import { expect } from '@playwright/test';

import { seedDivision } from '../support/api-client';
import { chooseFile } from '../support/files';
import { test } from '../support/fixtures';
import { getFirstLink, waitForEmail } from '../support/mailbox';
import { getButton, openTab } from '../support/phone';

async function openImport(phone) {
  await openTab(phone, 'Players');
  await getButton(phone, 'Import a spreadsheet').click();
  return phone;
}

async function pasteCells(phone, rows) {
  await phone.getByLabel('Or paste cells').fill(rows.map((cells) => cells.join('\t')).join('\n'));
  await getButton(phone, 'Use pasted cells').click();
}

test("an imported file's family is invited in a separate step", async ({ openPhone }) => {
  const { admin } = await seedDivision({ isEmpty: true });
  const email = admin.email.replace('admin', 'nunez');
  const csv = `Name;Birth year;Parent email\nTomás Núñez;2015;${email}\nInés Núñez;2015;${email}`;
  const phone = await openImport(await openPhone(admin));

  await chooseFile(phone, 'Choose a file', {
    name: 'roster.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  await getButton(phone, 'Import 2 players').click();
  await getButton(phone, 'Send invitation').click();

  await expect(phone.getByRole('heading', { name: 'Squad · 2' })).toBeVisible();
  expect(getFirstLink(await waitForEmail(email, /invited/)).href).toContain('token=');
});

test("the admin corrects a column's mapping", async ({ openPhone }) => {
  const { admin } = await seedDivision({ isEmpty: true });
  const phone = await openImport(await openPhone(admin));
  await pasteCells(phone, [
    ['Name', 'Birth year', 'Stars'],
    ['Ada Birch', '2015', '5'],
  ]);

  await openTab(phone, 'Columns');
  await phone.getByLabel('Stars').selectOption('level');
  await getButton(phone, 'Import 1 player').click();

  await expect.poll(() => admin.findPlayer('Ada Birch')).toMatchObject({ level: 5 });
});

test('an unreadable value names its row and column', async ({ openPhone }) => {
  const phone = await openImport(await openPhone((await seedDivision({ isEmpty: true })).admin));

  await pasteCells(phone, [
    ['Name', 'Birth year', 'Level'],
    ['Ada Birch', '2015', 'strong'],
  ]);

  await expect(phone.getByText('Row 2 · Level')).toBeVisible();
});

test.describe('a new family link to an existing player', () => {
  let phone;

  test.beforeEach(async ({ openPhone }) => {
    const { admin } = await seedDivision({ playerCount: 1 });
    const { birthYear } = await admin.findPlayer('Finn Doyle');
    phone = await openImport(await openPhone(admin));
    await pasteCells(phone, [
      ['Name', 'Birth year', 'Parent email'],
      ['Finn Doyle', birthYear, 'uncle@example.com'],
    ]);
  });

  test('cannot be imported without its own confirmation', async () => {
    await expect(phone.getByRole('checkbox', { name: 'uncle@example.com' })).not.toBeChecked();
    await expect(getButton(phone, 'Import')).toBeDisabled();
  });

  test('is imported once confirmed', async () => {
    await phone.getByRole('checkbox', { name: 'uncle@example.com' }).click();
    await getButton(phone, 'Import').click();

    await expect(getButton(phone, 'Send invitation')).toBeVisible();
  });
});

test('a header row with no players below it can be undone', async ({ openPhone }) => {
  const { admin } = await seedDivision({ isEmpty: true });
  const phone = await openImport(await openPhone(admin));
  await pasteCells(phone, [
    ['Name', 'Birth year'],
    ['Ada Birch', '2015'],
  ]);
  await openTab(phone, 'Columns');
  await phone.getByLabel('Headings are in').selectOption('5');

  await getButton(phone, 'Undo').click();

  await expect(getButton(phone, 'Import 1 player')).toBeEnabled();
});

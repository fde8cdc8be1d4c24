import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { seedDivision } from '../support/api-client';
import { test } from '../support/fixtures';
import { confirmDialog, getButton, getVisibleText, openTab } from '../support/phone';

async function openPlayer(phone, name) {
  await openTab(phone, 'Players');
  await phone.getByRole('button', { name }).click();
}

test('a coach sees the health record of a player whom the admin added to a new division', async ({
  openPhone,
}) => {
  const { admin, coach } = await seedDivision({ isEmpty: true });
  const [phone, coachPhone] = await Promise.all([openPhone(admin), openPhone(coach)]);

  await phone.getByRole('button', { name: 'Add your first player' }).click();
  await getButton(phone, 'Add a player').click();
  await phone.getByLabel('Full name').fill('Eli Novak');
  await phone.getByLabel('Birth year').fill('2015');
  await phone.getByLabel('Allergies').fill('Peanuts');
  await phone.getByLabel('Blood type').selectOption('AB-');
  await getButton(phone, 'Save player').click();

  await expect(phone.getByRole('button', { name: 'Eli Novak' })).toBeVisible();
  await openPlayer(coachPhone, 'Eli Novak');
  await expect(getVisibleText(coachPhone, 'Peanuts')).toBeVisible();
  await expect(getVisibleText(coachPhone, 'AB−')).toBeVisible();
});

test("a family is denied its own child's health", async ({ openPhone }) => {
  const { family } = await seedDivision({ playerCount: 1 });
  const child = await family.findPlayer('Finn Doyle');
  const phone = await openPhone(family);

  await phone.goto(`/players/${child.id}`);

  await expect(phone.getByRole('heading', { name: 'Access denied' })).toBeVisible();
});

test('a deactivated player is listed as inactive', async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision({ playerCount: 4 })).admin);
  await openPlayer(phone, 'Eli Novak');

  await phone.getByRole('button', { name: 'Deactivate player' }).click();
  await getButton(phone, 'Back').click();

  await expect(phone.getByRole('heading', { name: 'Inactive · 1' })).toBeVisible();
});

test('a deleted player leaves the roster', async ({ openPhone }) => {
  const { admin } = await seedDivision({ playerCount: 4 });
  const phone = await openPhone(admin);
  await openPlayer(phone, 'Eli Novak');

  await getButton(phone, 'Delete for good').click();
  await confirmDialog(phone, 'Delete for good');

  await expect(phone.getByRole('heading', { name: 'Squad · 3' })).toBeVisible();
  await expect.poll(() => admin.findPlayer('Eli Novak')).toBeUndefined();
});

test("Home prompts the admin to complete a trial player's record", async ({ openPhone }) => {
  const { admin, coach } = await seedDivision({ playerCount: 4 });
  await coach.sendMutations({
    kind: 'create_trial_player',
    id: crypto.randomUUID(),
    name: 'Billy New',
  });
  const phone = await openPhone(admin);

  await getButton(phone, 'Complete the record').click();
  await phone.getByLabel('Birth year').fill('2015');
  await getButton(phone, 'Save changes').click();

  await expect.poll(() => admin.findPlayer('Billy New')).toMatchObject({ birthYear: 2015 });
});

test('renaming a position updates its players', async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision({ playerCount: 4 })).admin);
  await phone.goto('/settings/division');

  await phone.getByLabel('Position 1', { exact: true }).fill('Loosehead');
  await getButton(phone, 'Save changes').click();

  await openTab(phone, 'Players');
  await expect(phone.getByRole('button', { name: 'Finn Doyle' })).toContainText('Loosehead');
});

test("a player's detail shows the season's attendance", async ({ openPhone }) => {
  const phone = await openPhone(
    (await seedDivision({ playerCount: 4, pastSessionCount: 3 })).coach,
  );

  await openPlayer(phone, 'Eli Novak');

  await expect(getVisibleText(phone, '0 of 3 this season')).toBeVisible();
});

test('the attendance export keeps a name that begins with = as text', async ({ openPhone }) => {
  const { admin } = await seedDivision({ playerCount: 4 });
  const player = await admin.findPlayer('Finn Doyle');
  await admin.sendMutations({
    kind: 'update_player',
    playerId: player.id,
    changes: { name: '=1+1' },
  });
  const phone = await openPhone(admin);
  await openTab(phone, 'Players');
  await getButton(phone, 'Attendance').click();

  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    getButton(phone, 'Export as a spreadsheet').click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain("'=1+1");
});

test('adding a player with an existing name and birth year asks first', async ({ openPhone }) => {
  const { admin } = await seedDivision({ playerCount: 1 });
  const { birthYear } = await admin.findPlayer('Finn Doyle');
  const phone = await openPhone(admin);
  await phone.goto('/players/new');

  await phone.getByLabel('Full name').fill('finn doyle');
  await phone.getByLabel('Birth year').fill(String(birthYear));
  await getButton(phone, 'Save player').click();

  await expect(phone.getByRole('alertdialog', { name: 'Already in the squad' })).toBeVisible();
});

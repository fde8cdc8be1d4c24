import { expect } from '@playwright/test';

import { seedDivision } from '../support/api-client';
import { test } from '../support/fixtures';
import { confirmDialog, getButton, openTab } from '../support/phone';

const PAGE_SIZE = 10;

async function openSessionMenu(phone, rowIndex) {
  await openTab(phone, 'Sessions');
  await phone
    .getByRole('button', { name: /\d:\d\d.*Coming: / })
    .nth(rowIndex)
    .click();
  await getButton(phone, 'More actions').click();
}

async function openOldestAttendance(phone, account) {
  const { trainingSessions } = await account.sendRequest('GET', '/sessions');
  await phone.goto(`/sessions/${trainingSessions.at(-1).id}/attendance`);
  return trainingSessions.at(-1);
}

test('a weekly series keeps its local time across the October clock change', async ({
  openPhone,
}) => {
  const { headCoach } = await seedDivision({ isEmpty: true });
  const phone = await openPhone(headCoach);

  await getButton(phone, 'New session').click();
  await phone.getByLabel('Date', { exact: true }).fill('2037-10-17');
  await phone.getByLabel('Start time').fill('10:00');
  await phone.getByLabel('Location').fill('Main ground');
  await phone.getByRole('switch', { name: 'Repeat weekly' }).click();
  await phone.getByLabel('Until', { exact: true }).fill('2037-10-31');
  await getButton(phone, 'Create 3 sessions').click();

  await expect
    .poll(async () =>
      (await headCoach.getSnapshot()).trainingSessions.map(({ startsAt }) => startsAt),
    )
    .toEqual(['2037-10-17T09:00:00Z', '2037-10-24T09:00:00Z', '2037-10-31T10:00:00Z']);
});

test("a new session starts from the last one's location and blocks", async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision({ upcomingSessionCount: 1 })).headCoach);

  await openTab(phone, 'Sessions');
  await getButton(phone, 'New session').click();

  await expect(phone.getByLabel('Location')).toHaveValue('Main ground, pitch 2');
  await expect(phone.getByLabel('Block 2', { exact: true })).toHaveValue('Ruck technique');
});

test('an edit applies to a session and the following ones of its series', async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision({ playerCount: 4 })).headCoach);
  await openSessionMenu(phone, 3);

  await getButton(phone, 'Edit session').click();
  await phone.getByLabel('Location').fill('Sports hall');
  await phone.getByRole('radio', { name: 'This and the 2 following sessions' }).click();
  await getButton(phone, 'Save changes').click();
  await expect(phone.getByRole('tab', { name: 'Responses' })).toBeVisible();
  await getButton(phone, 'Back').click();

  await expect(phone.getByRole('button', { name: 'Sports hall' })).toHaveCount(3);
});

test('a cancelled session stays listed for families, with its reason', async ({ openPhone }) => {
  const { headCoach, family } = await seedDivision({ playerCount: 4 });
  const [phone, familyPhone] = await Promise.all([openPhone(headCoach), openPhone(family)]);
  await openSessionMenu(phone, 0);

  await getButton(phone, 'Cancel session').click();
  await phone.getByLabel('Reason').fill('Heavy rain');
  await getButton(phone, 'Cancel this session').click();

  await openTab(familyPhone, 'Sessions');
  await expect(familyPhone.getByRole('button', { name: 'Heavy rain' })).toContainText('Cancelled');
});

test('"Keep editing" keeps the text of a form that was about to be left', async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision({ isEmpty: true })).headCoach);
  await getButton(phone, 'New session').click();
  await phone.getByLabel('Location').fill('Sports hall');

  await getButton(phone, 'Back').click();
  await confirmDialog(phone, 'Keep editing');

  await expect(phone.getByLabel('Location')).toHaveValue('Sports hall');
});

test('"Add to calendar" opens the system dialog with the session', async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision()).coach);
  await openSessionMenu(phone, 0);

  await getButton(phone, 'Add to calendar').click();

  await expect(phone.getByRole('alertdialog', { name: 'Calendar' })).toContainText(
    'Main ground, pitch 2',
  );
});

test('an ended session is read-only for the head coach', async ({ openPhone }) => {
  const { headCoach } = await seedDivision();
  const phone = await openPhone(headCoach);

  await openOldestAttendance(phone, headCoach);

  await expect(phone.getByRole('button', { name: /: Arrived$/ }).first()).toBeDisabled();
});

test('the admin corrects attendance in a session beyond the cache', async ({ openPhone }) => {
  const { admin } = await seedDivision({ playerCount: 1, pastSessionCount: 6 });
  const phone = await openPhone(admin);
  const { id } = await openOldestAttendance(phone, admin);

  await getButton(phone, 'Finn Doyle: Arrived').click();

  await expect
    .poll(() => admin.sendRequest('GET', `/sessions/${id}`))
    .toMatchObject({ attendance: [{ state: 'absent' }] });
  await expect(getButton(phone, 'Finn Doyle: Absent')).toBeVisible();
});

test('scrolling the Past list loads its next page', async ({ openPhone }) => {
  const phone = await openPhone(
    (await seedDivision({ playerCount: 4, pastSessionCount: PAGE_SIZE + 1 })).coach,
  );
  const rows = phone.getByRole('button', { name: /attended/ });
  await openTab(phone, 'Sessions');
  await openTab(phone, 'Past');

  await rows.nth(PAGE_SIZE - 1).scrollIntoViewIfNeeded();

  await expect(rows).toHaveCount(PAGE_SIZE + 1);
});

test('a weekly series follows a first day that is changed afterwards', async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision({ isEmpty: true })).headCoach);
  await getButton(phone, 'New session').click();
  await phone.getByLabel('Date', { exact: true }).fill('2037-10-18');
  await phone.getByRole('switch', { name: 'Repeat weekly' }).click();

  await phone.getByLabel('Date', { exact: true }).fill('2037-10-17');

  await expect(phone.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Saturday');
});

import { expect } from '@playwright/test';

import { seedDivision } from '../support/api-client';
import { createTeams, markArrivals } from '../support/arrangements';
import { test } from '../support/fixtures';
import {
  disconnectPhone,
  getButton,
  getVisibleText,
  openTab,
  reconnectPhone,
  restartApp,
} from '../support/phone';

async function tapUnmarkedRows(phone, rowCount) {
  for (let index = 0; index < rowCount; index += 1) {
    await phone
      .getByRole('button', { name: /: Not marked$/ })
      .first()
      .click();
  }
}

test('marks made offline reach the server and leave the outbox empty', async ({ openPhone }) => {
  const { coach } = await seedDivision();
  const phone = await openPhone(coach);
  await disconnectPhone(phone);
  await getButton(phone, 'Take attendance').click();
  await tapUnmarkedRows(phone, 5);
  await getButton(phone, 'No signal. 5 changes saved on this phone').click();

  await reconnectPhone(phone);

  await expect(phone.getByRole('heading', { name: 'All sent' })).toBeVisible();
  const { attendance } = await coach.getNextSession();
  expect(attendance.map((mark) => mark.state)).toEqual(Array(5).fill('arrived'));
});

test('teams and marks made offline survive a restart and reach a second coach', async ({
  openPhone,
}) => {
  const { headCoach, coach } = await seedDivision();
  const phone = await openPhone(headCoach);
  await disconnectPhone(phone);
  await getButton(phone, 'Build teams').click();
  await getButton(phone, 'Generate teams').click();
  await getButton(phone, 'Attendance').click();
  await tapUnmarkedRows(phone, 5);

  await restartApp(phone);
  await expect(getButton(phone, 'No signal. 6 changes saved on this phone')).toBeVisible();
  await reconnectPhone(phone);

  const secondPhone = await openPhone(coach);
  await getButton(secondPhone, 'Take attendance').click();
  await expect(secondPhone.getByRole('tab')).toHaveText(['All', 'Blue', 'Red', 'Yellow']);
  await openTab(secondPhone, 'All');
  await expect(getVisibleText(secondPhone, '5 of 48 arrived')).toBeVisible();
});

test('a coach marks the first arrival on their team in two taps from Home', async ({
  openPhone,
}) => {
  const division = await seedDivision();
  const { blue } = await createTeams(division);
  const phone = await openPhone(division.coach);

  await getButton(phone, 'Take attendance').tap();
  await getButton(phone, `${blue.players[0].name}: Not marked`).tap();

  await expect(getVisibleText(phone, '1 of 12 arrived')).toBeVisible();
});

test('the search ignores accents', async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision()).coach);
  await getButton(phone, 'Take attendance').click();

  await getButton(phone, 'Search players').click();
  await phone.getByRole('searchbox').fill('nunez');

  await expect(phone.getByRole('button', { name: /: Not marked$/ })).toHaveText([/Núñez/, /Núñez/]);
});

test('Undo clears the marks of "Mark the rest absent"', async ({ openPhone }) => {
  const division = await seedDivision();
  await markArrivals(division.coach, (await createTeams(division)).blue, 9);
  const phone = await openPhone(division.coach);
  await getButton(phone, 'Take attendance').click();
  await getButton(phone, 'Mark the rest absent').click();
  await expect(getVisibleText(phone, '3 absent · 0 not marked')).toBeVisible();

  await getButton(phone, 'Undo').click();

  await expect(getVisibleText(phone, '0 absent · 3 not marked')).toBeVisible();
});

test('a trial player added by name is offered the smallest team', async ({ openPhone }) => {
  const division = await seedDivision();
  await markArrivals(division.coach, (await createTeams(division)).blue, 9);
  const phone = await openPhone(division.coach);
  await getButton(phone, 'Take attendance').click();

  await getButton(phone, 'Add someone who turned up').click();
  await phone.getByRole('searchbox').fill('Billy New');
  await getButton(phone, 'Add “Billy New” as a trial player').click();
  await getButton(phone, 'Add to Blue').click();

  await expect(getButton(phone, 'Billy New: Arrived')).toBeVisible();
});

test("a row's health marker opens the player's allergies", async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision({ playerCount: 8 })).coach);
  await getButton(phone, 'Take attendance').click();

  await getButton(phone, 'Health notes for Eli Novak').click();

  await expect(phone.getByRole('dialog')).toContainText('Peanuts, wasp stings');
});

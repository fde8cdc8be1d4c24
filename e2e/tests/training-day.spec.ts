import { expect } from '@playwright/test';

import { seedDivision } from '../support/api-client';
import { test } from '../support/fixtures';
import {
  disconnectPhone,
  getButton,
  getVisibleText,
  openTab,
  reconnectPhone,
  restartApp,
} from '../support/phone';

async function markArrivals(phone, arrivalCount) {
  for (let index = 0; index < arrivalCount; index += 1) {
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
  await markArrivals(phone, 5);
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
  await markArrivals(phone, 5);

  await restartApp(phone);
  await expect(getButton(phone, 'No signal. 6 changes saved on this phone')).toBeVisible();
  await reconnectPhone(phone);

  const secondPhone = await openPhone(coach);
  await getButton(secondPhone, 'Take attendance').click();
  await expect(secondPhone.getByRole('tab')).toHaveText(['All', 'Blue', 'Red', 'Yellow']);
  await openTab(secondPhone, 'All');
  await expect(getVisibleText(secondPhone, '5 of 48 arrived')).toBeVisible();
});

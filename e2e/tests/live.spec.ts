import { expect } from '@playwright/test';
import { addWeeks } from 'date-fns/addWeeks';

import { seedDivision } from '../support/api-client';
import { createSession, startSession } from '../support/arrangements';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import {
  confirmDialog,
  disconnectPhone,
  getButton,
  openNextSession,
  reconnectPhone,
} from '../support/phone';

function openLiveTab(phone) {
  return openNextSession(phone, 'Live');
}

test("the head coach's advance shows the new block on another phone", async ({ openPhone }) => {
  const { headCoach, family } = await seedDivision();
  await startSession(headCoach);
  const [phone, familyPhone] = await Promise.all([
    openPhone(headCoach).then(openLiveTab),
    openPhone(family).then(openLiveTab),
  ]);

  await getButton(phone, 'Next block').click();

  await expect(familyPhone.getByRole('heading', { name: 'Ruck technique' })).toBeVisible();
});

test('polling shows the running block when the event stream is blocked', async ({ openPhone }) => {
  const { headCoach, coach } = await seedDivision();
  const phone = await openPhone(coach);
  await phone.route(`${API_URL}/events`, (route) => route.abort());
  await phone.reload();
  await Promise.all([phone.waitForResponse(/\/live$/), openLiveTab(phone)]);

  await startSession(headCoach);

  await expect(phone.getByRole('heading', { name: 'Warm-up' })).toBeVisible();
});

test('a block past its time shows overtime', async ({ openPhone }) => {
  const { headCoach } = await seedDivision();
  await startSession(headCoach, { elapsedSeconds: 16 * 60 });

  const phone = await openLiveTab(await openPhone(headCoach));

  await expect(phone.getByRole('timer')).toHaveAccessibleName(/^\+\d:\d\d over time$/);
});

test('a session started and ended offline ends on the server', async ({ openPhone }) => {
  const { headCoach } = await seedDivision();
  const { id } = await headCoach.getNextSession();
  const phone = await openLiveTab(await openPhone(headCoach));
  await disconnectPhone(phone);
  await getButton(phone, 'Start session').click();
  await getButton(phone, 'End').click();
  await confirmDialog(phone, 'End session');

  await reconnectPhone(phone);

  await expect
    .poll(() => headCoach.sendRequest('GET', `/sessions/${id}`))
    .toMatchObject({ status: 'ended', startedAt: expect.any(String) });
});

test("starting next week's session asks first", async ({ openPhone }) => {
  const { headCoach } = await seedDivision({ isEmpty: true });
  await createSession(headCoach, { startsAt: addWeeks(new Date(), 1) });
  const phone = await openLiveTab(await openPhone(headCoach));

  await getButton(phone, 'Start session').click();

  await expect(phone.getByRole('alertdialog', { name: 'Start this session now?' })).toBeVisible();
});

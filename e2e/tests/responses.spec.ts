import { expect } from '@playwright/test';

import { seedDivision } from '../support/api-client';
import { createSession, startSession } from '../support/arrangements';
import { test } from '../support/fixtures';
import { getFirstLink, waitForEmail } from '../support/mailbox';
import { getButton, getVisibleText, openNextSession } from '../support/phone';

function getCount(phone, name) {
  return phone.getByLabel(name, { exact: true }).filter({ visible: true }).last();
}

test('Responses counts 12 coming, 3 not coming and 5 unanswered of 20 players', async ({
  openPhone,
}) => {
  const { headCoach } = await seedDivision({ playerCount: 20, upcomingSessionCount: 0 });
  const session = await createSession(headCoach);
  const { players } = (await headCoach.getSnapshot()).roster;
  const response = { kind: 'set_response', sessionId: session.id, at: new Date() };
  await headCoach.sendMutations(
    ...players.slice(0, 12).map((player) => ({ ...response, playerId: player.id, answer: 'yes' })),
    ...players.slice(12, 15).map((player) => ({ ...response, playerId: player.id, answer: 'no' })),
  );
  const phone = await openPhone(headCoach);

  await openNextSession(phone);

  await expect(phone.getByRole('group', { name: /: \d+$/ })).toHaveText([
    '12Coming',
    '3Not coming',
    '5No answer',
  ]);
});

test("a family's one tap changes the count on a coach's phone", async ({ openPhone }) => {
  const { coach, family } = await seedDivision();
  const [coachPhone, familyPhone] = await Promise.all([openPhone(coach), openPhone(family)]);

  await familyPhone.getByRole('radio', { name: 'Orla Doyle: Coming' }).tap();

  await expect(getCount(coachPhone, 'Coming: 37')).toBeVisible();
});

test("staff read a family's note", async ({ openPhone }) => {
  const { coach, family } = await seedDivision({ playerCount: 4 });
  const [coachPhone, familyPhone] = await Promise.all([openPhone(coach), openPhone(family)]);

  await getButton(familyPhone, 'Note for Finn Doyle').click();
  await familyPhone.getByRole('textbox').fill('Ten minutes late');
  await getButton(familyPhone, 'Save').click();

  await openNextSession(coachPhone);
  await expect(getVisibleText(coachPhone, '“Ten minutes late”')).toBeVisible();
});

test('a family sees which coach answered on its behalf', async ({ openPhone }) => {
  const { coach, family } = await seedDivision();
  const [coachPhone, familyPhone] = await Promise.all([openPhone(coach), openPhone(family)]);

  await openNextSession(coachPhone);
  await coachPhone.getByRole('radio', { name: 'Orla Doyle: Not coming' }).click();

  await expect(familyPhone.getByText('Answered by Sam')).toBeVisible();
});

test('a coach who is a parent gets the answer card on Home', async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision()).coach);

  await phone.getByRole('radio', { name: 'Harri Hughes: Not coming' }).click();

  await expect(getCount(phone, 'Coming: 35')).toBeVisible();
});

test('a family cannot answer once the session is live', async ({ openPhone }) => {
  const { headCoach, family } = await seedDivision();
  const phone = await openPhone(family);

  await startSession(headCoach);

  await expect(phone.getByText('Answers are closed')).toBeVisible();
  await expect(phone.getByRole('radio')).toHaveCount(0);
});

test("an answer on the email's web page changes the count in the app", async ({
  openPhone,
  page,
}) => {
  const { headCoach, family } = await seedDivision({ playerCount: 2, upcomingSessionCount: 0 });
  const phone = await openPhone(headCoach);
  await getButton(phone, 'New session').click();
  await getButton(phone, 'Create session').click();

  await page.goto(getFirstLink(await waitForEmail(family.email, /training/)).href);
  await getButton(page.getByRole('form', { name: 'Finn Doyle' }), 'Coming').click();

  await expect(getCount(phone, 'Coming: 1')).toBeVisible();
});

test('"Remind families" emails a family about its unanswered child', async ({ openPhone }) => {
  const { headCoach, family } = await seedDivision({ playerCount: 4 });
  const phone = await openPhone(headCoach);
  await openNextSession(phone);

  await getButton(phone, 'Remind families').click();

  await expect(phone.getByText('Last reminder:')).toBeVisible();
  expect((await waitForEmail(family.email, /Coming/)).text).toContain('Orla Doyle');
});

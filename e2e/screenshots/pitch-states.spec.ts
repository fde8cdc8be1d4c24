import { expect } from '@playwright/test';

import {
  answerForPlayer,
  createSession,
  createTeams,
  markArrivals,
  movePlayer,
  startSession,
} from '../support/arrangements';
import { disconnectPhone, getButton, openTab, reconnectPhone, restartApp } from '../support/phone';
import { startTouchDrag } from '../support/touch';
import { test } from './fixtures';

test('team builder', async ({ seedVariant, openPhone, captureScreen, messages }) => {
  const phone = await openPhone(
    (await seedVariant({ pastSessionCount: 3, hasTours: true })).headCoach,
  );
  await captureScreen(phone, 'pitch/home-before-teams');
  await getButton(phone, messages.home.nextStep.buildTeams).click();
  await captureScreen(phone, 'pitch/builder');
  await phone.getByRole('radio', { name: messages.teams.modes.repeat.subtitle }).click();
  await captureScreen(phone, 'pitch/builder-repeat');
  await getButton(phone, messages.common.close).click();
  await openTab(phone, messages.common.tabs.sessions);
  await phone
    .getByRole('button', { name: /\d:\d\d/ })
    .first()
    .click();
  await captureScreen(phone, 'pitch/responses-before-teams');
  await getButton(phone, messages.common.moreActions).click();
  await captureScreen(phone, 'pitch/session-menu');
  await getButton(phone, messages.common.close).click();
  await openTab(phone, messages.sessions.tabs.teams);
  await captureScreen(phone, 'pitch/teams-empty');
});

test('team board', async ({ seedVariant, openPhone, captureScreen, messages }) => {
  const division = await seedVariant();
  const { blue, red } = await createTeams(division, { isPublished: false });
  const phone = await openPhone(division.headCoach);
  const bluePlayer = phone.getByRole('button', { name: blue.players[0].name });
  await phone.goto(`/sessions/${blue.sessionId}?tab=teams`);
  const drag = await startTouchDrag(phone, bluePlayer);
  await drag.moveTo(phone.getByRole('button', { name: red.players[0].name }));
  await captureScreen(phone, 'pitch/board-drag');
  await drag.cancelDrag();

  await markArrivals(division.coach, blue, 12);
  await markArrivals(division.coach, red, 8);
  await phone.reload();
  await expect(getButton(phone, messages.teams.suggestion.apply)).toBeVisible();
  await captureScreen(phone, 'pitch/board-suggestion');
  await bluePlayer.click();
  await captureScreen(phone, 'pitch/board-move');
  await getButton(phone, messages.teams.swapWith).click();
  await captureScreen(phone, 'pitch/board-swap');
  await getButton(phone, messages.common.close).click();
  await phone.getByRole('button', { name: messages.teams.addCoach }).first().click();
  await captureScreen(phone, 'pitch/board-coach');
});

test('team board with late changes', async ({
  seedVariant,
  openPhone,
  captureScreen,
  messages,
}) => {
  const division = await seedVariant();
  const { blue, red } = await createTeams(division, { teamCount: 4 });
  const phone = await openPhone(division.headCoach);
  await phone.goto(`/sessions/${blue.sessionId}?tab=teams`);
  await answerForPlayer(division.coach, 'Archie Bell', 'yes');
  await answerForPlayer(division.coach, red.players[0].name, 'no');
  await movePlayer(division.coach, blue.players[0], blue, red);
  await expect(getButton(phone, messages.teams.notices.dismiss)).toBeVisible();
  await captureScreen(phone, 'pitch/board-late-changes');
  await getButton(phone, messages.teams.notices.dismiss).click();
  await markArrivals(division.coach, blue, 6);
  await expect(getButton(phone, messages.teams.suggestion.apply)).toBeVisible();
  await captureScreen(phone, 'pitch/board-merge');
});

test('attendance and changes with no signal', async ({
  seedVariant,
  openPhone,
  captureScreen,
  messages,
}) => {
  const division = await seedVariant();
  const { blue, yellow } = await createTeams(division);
  await markArrivals(division.coach, blue, 8);
  const phone = await openPhone(division.coach);
  await disconnectPhone(phone);
  await phone.goto(`/sessions/${blue.sessionId}?tab=teams`);
  await phone.getByRole('button', { name: blue.players[0].name }).click();
  await phone.getByRole('dialog').getByRole('button', { name: messages.teams.bibs.red }).click();
  await getButton(phone, messages.attendance.title).click();
  await phone.getByRole('button', { name: `${blue.players[2].name}:` }).click();
  await captureScreen(phone, 'pitch/attendance-offline');
  await getButton(phone, messages.attendance.walkUp.open).click();
  await captureScreen(phone, 'pitch/attendance-walk-up');
  await phone.getByRole('dialog').getByRole('button', { name: 'Archie Bell' }).click();
  await openTab(phone, messages.attendance.all);
  await captureScreen(phone, 'pitch/attendance-all');
  await getButton(phone, messages.players.search).click();
  await phone.getByRole('searchbox').fill('Eli Novak');
  await phone
    .getByRole('button', { name: messages.attendance.openHealth.replace('{{name}}', 'Eli') })
    .click();
  await captureScreen(phone, 'pitch/attendance-health');

  await restartApp(phone, '/changes');
  await captureScreen(phone, 'pitch/changes-waiting');
  await movePlayer(division.headCoach, blue.players[0], blue, yellow);
  await division.admin.sendMutations({ kind: 'delete_player', playerId: blue.players[2].id });
  await reconnectPhone(phone);
  await expect(getButton(phone, messages.changes.conflict.useLocal)).toBeVisible();
  await captureScreen(phone, 'pitch/changes-conflict');
});

for (const [state, elapsedSeconds] of Object.entries({ running: 146, overtime: 1000 })) {
  test(`live session, ${state}`, async ({ seedVariant, openPhone, captureScreen, messages }) => {
    const { headCoach } = await seedVariant();
    await startSession(headCoach, { elapsedSeconds });
    const phone = await openPhone(headCoach);
    await getButton(phone, messages.home.nextStep.followLive).click();
    await captureScreen(phone, `pitch/live-${state}`);
  });
}

test('live session with no blocks', async ({ seedVariant, openPhone, captureScreen, messages }) => {
  const { headCoach } = await seedVariant();
  const { id: sessionId } = await createSession(headCoach);
  await startSession(headCoach, { elapsedSeconds: 500 });
  const phone = await openPhone(headCoach);
  await getButton(phone, messages.home.nextStep.followLive).click();
  await captureScreen(phone, 'pitch/live-no-blocks');
  await headCoach.sendMutations({ kind: 'end_training_session', sessionId, at: new Date() });
  await expect(phone.getByText(messages.sessions.endedNotice)).toBeVisible();
  await captureScreen(phone, 'pitch/live-ended');
});

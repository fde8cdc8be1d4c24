import { expect } from '@playwright/test';

import { seedDivision } from '../support/api-client';
import { answerForPlayer, createTeams } from '../support/arrangements';
import { test } from '../support/fixtures';
import { getButton } from '../support/phone';
import { getBoardPlayer, getTeamColumn, moveByTap, openBoard } from '../support/team-board';
import { startTouchDrag } from '../support/touch';

test('dropping a player on a team moves them', async ({ openPhone }) => {
  const division = await seedDivision();
  const { blue } = await createTeams(division);
  const phone = await openBoard(await openPhone(division.headCoach));

  const drag = await startTouchDrag(phone, getBoardPlayer(phone, 'Blue', blue.players[0]));
  await drag.moveTo(phone.getByRole('button', { name: /^Red/ }));
  await drag.dropPlayer();

  await expect(getBoardPlayer(phone, 'Red', blue.players[0])).toBeVisible();
  await expect(getTeamColumn(phone, 'Red')).toContainText('13 players');
});

test('dropping a player on another swaps them', async ({ openPhone }) => {
  const division = await seedDivision();
  const { blue, red } = await createTeams(division);
  const phone = await openBoard(await openPhone(division.coach));

  const drag = await startTouchDrag(phone, getBoardPlayer(phone, 'Blue', blue.players[0]));
  await drag.moveTo(getBoardPlayer(phone, 'Red', red.players[2]));
  await drag.dropPlayer();

  await expect(getBoardPlayer(phone, 'Red', blue.players[0])).toBeVisible();
  await expect(getBoardPlayer(phone, 'Blue', red.players[2])).toBeVisible();
});

test('holding a player at the edge scrolls to the last of 8 teams of 120 players', async ({
  openPhone,
}) => {
  const division = await seedDivision({ playerCount: 160 });
  const { blue } = await createTeams(division, { teamCount: 8 });
  const phone = await openBoard(await openPhone(division.headCoach));

  const drag = await startTouchDrag(phone, getBoardPlayer(phone, 'Blue', blue.players[0]));
  await drag.moveToPoint({ x: 385, y: 500 });
  await expect(phone.getByRole('button', { name: /^White/ })).toBeInViewport({ ratio: 0.99 });
  await drag.moveToPoint({ x: 300, y: 500 });
  await drag.dropPlayer();

  await expect(getBoardPlayer(phone, 'White', blue.players[0])).toBeVisible();
});

test('the sheet swaps two players', async ({ openPhone }) => {
  const division = await seedDivision();
  const { blue, red } = await createTeams(division);
  const phone = await openBoard(await openPhone(division.coach));

  await getBoardPlayer(phone, 'Blue', blue.players[0]).tap();
  await getButton(phone, 'Swap with…').tap();
  await phone.getByRole('dialog').getByRole('button', { name: red.players[0].name }).tap();

  await expect(getBoardPlayer(phone, 'Red', blue.players[0])).toBeVisible();
  await expect(getBoardPlayer(phone, 'Blue', red.players[0])).toBeVisible();
});

test('Undo returns a moved player', async ({ openPhone }) => {
  const division = await seedDivision();
  const { blue } = await createTeams(division);
  const phone = await openBoard(await openPhone(division.coach));
  await moveByTap(phone, blue.players[0], 'Blue', 'Red');

  await getButton(phone, 'Undo').click();

  await expect(getBoardPlayer(phone, 'Blue', blue.players[0])).toBeVisible();
});

test('a player who declines after generation is flagged', async ({ openPhone }) => {
  const division = await seedDivision();
  const { red } = await createTeams(division);
  const phone = await openBoard(await openPhone(division.coach));

  await answerForPlayer(division.admin, red.players[0].name, 'no');

  await expect(getBoardPlayer(phone, 'Red', red.players[0])).toContainText('Not coming');
});

test('a late confirmation joins the team that lost a player in one tap', async ({ openPhone }) => {
  const division = await seedDivision();
  const { red } = await createTeams(division);
  await answerForPlayer(division.admin, red.players[0].name, 'no');
  await answerForPlayer(division.family, 'Orla Doyle', 'yes');
  const phone = await openBoard(await openPhone(division.coach));

  await getButton(phone, 'Add Orla Doyle to Red').click();

  await expect(getBoardPlayer(phone, 'Red', { name: 'Orla Doyle' })).toBeAttached();
});

test('the referee sees their duty on Home', async ({ openPhone }) => {
  const { headCoach, coach } = await seedDivision();
  const [phone, coachPhone] = await Promise.all([
    openPhone(headCoach).then(openBoard),
    openPhone(coach),
  ]);

  await getButton(phone, 'Choose referee').click();
  await phone.getByRole('radio', { name: 'Sam Hughes' }).click();

  await expect(coachPhone.getByText('You’re the referee')).toBeVisible();
});

test('shared teams list names and nothing else about a player', async ({ openPhone }) => {
  const division = await seedDivision();
  const { blue } = await createTeams(division);
  const phone = await openBoard(await openPhone(division.coach));

  await getButton(phone, 'Share teams').click();

  const expectedLines = [
    'BLUE · Coach Sam Hughes',
    ...blue.players.map(({ name }) => `• ${name}`),
    '',
    'RED',
  ];
  expect(await phone.getByRole('alertdialog').textContent()).toContain(expectedLines.join('\n'));
});

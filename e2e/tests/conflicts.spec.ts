import { expect } from '@playwright/test';

import { seedDivision } from '../support/api-client';
import { createTeams, movePlayer } from '../support/arrangements';
import { test } from '../support/fixtures';
import { disconnectPhone, getButton, reconnectPhone } from '../support/phone';
import { getBoardPlayer, moveByTap, openBoard } from '../support/team-board';

async function reconnectAndReview(phone) {
  await reconnectPhone(phone);
  await phone.getByRole('button', { name: 'your attention' }).click();
}

async function getServerTeamSizes(account) {
  const { teams } = await account.getNextSession();
  return teams.map((team) => team.players.length);
}

test('"Use mine" resolves a conflicting move on both phones', async ({ openPhone }) => {
  const division = await seedDivision();
  const [player] = (await createTeams(division)).blue.players;
  const [phone, otherPhone] = await Promise.all([
    openPhone(division.coach).then(openBoard),
    openPhone(division.headCoach).then(openBoard),
  ]);
  await disconnectPhone(phone);
  await moveByTap(phone, player, 'Blue', 'Red');
  await moveByTap(otherPhone, player, 'Blue', 'Yellow');
  await expect.poll(() => getServerTeamSizes(division.admin)).toEqual([11, 12, 13]);
  await reconnectAndReview(phone);
  await expect(phone.getByText(`Jo moved ${player.name} while you had no signal`)).toBeVisible();

  await getButton(phone, 'Use mine').click();

  await expect(getBoardPlayer(otherPhone, 'Red', player)).toBeVisible();
});

test('teams generated offline and their publication take one decision', async ({ openPhone }) => {
  const division = await seedDivision();
  const phone = await openPhone(division.admin);
  await disconnectPhone(phone);
  await getButton(phone, 'Build teams').click();
  await getButton(phone, 'Generate teams').click();
  await getButton(phone, 'Publish teams').click();
  await createTeams(division, { teamCount: 2, isPublished: false });
  await reconnectAndReview(phone);

  await getButton(phone, 'Use mine').click();

  await expect.poll(() => getServerTeamSizes(division.family)).toEqual([12, 12, 12]);
});

test('a move into a team that was merged away can only be discarded', async ({ openPhone }) => {
  const division = await seedDivision();
  const { blue, red, yellow } = await createTeams(division);
  const phone = await openBoard(await openPhone(division.coach));
  await disconnectPhone(phone);
  await moveByTap(phone, blue.players[0], 'Blue', 'Red');
  await division.headCoach.sendMutations({
    kind: 'merge_teams',
    sessionId: red.sessionId,
    sourceTeamId: red.id,
    targetTeamId: yellow.id,
  });

  await reconnectAndReview(phone);

  await expect(phone.getByText('Jo removed the team you chose')).toBeVisible();
  await expect(phone.getByRole('button', { name: /^(Keep|Use) / })).toHaveText(['Keep Jo’s']);
});

test("another coach's move appears as a notice on the board", async ({ openPhone }) => {
  const division = await seedDivision();
  const { blue, red } = await createTeams(division);
  const phone = await openBoard(await openPhone(division.coach));

  await movePlayer(division.headCoach, blue.players[0], blue, red);

  await expect(phone.getByText(`Jo moved ${blue.players[0].name} to Red.`)).toBeVisible();
});

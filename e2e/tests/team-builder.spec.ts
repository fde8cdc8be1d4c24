import { expect } from '@playwright/test';

import { seedDivision } from '../support/api-client';
import { createSession, createTeams, markArrivals } from '../support/arrangements';
import { test } from '../support/fixtures';
import { confirmDialog, getButton } from '../support/phone';
import { getTeamColumn, openBoard, readTeam } from '../support/team-board';

async function readTeams(phone, bibs) {
  await expect(getTeamColumn(phone, bibs.at(-1))).toBeAttached();
  return Promise.all(bibs.map((bib) => readTeam(phone, bib)));
}

test('12 confirmed players make 3 balanced teams of 4', async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision({ playerCount: 16 })).headCoach);

  await getButton(phone, 'Build teams').click();
  await phone.getByRole('radio', { name: '3 teams' }).click();
  await getButton(phone, 'Generate teams').click();

  const teams = await readTeams(phone, ['Blue', 'Red', 'Yellow']);
  const levelSums = teams.map((players) => players.reduce((sum, player) => sum + player.level, 0));
  expect(teams.map((players) => players.length)).toEqual([4, 4, 4]);
  expect(Math.max(...levelSums) - Math.min(...levelSums)).toBeLessThanOrEqual(5);
});

test('three taps from Home generate and publish teams for families', async ({ openPhone }) => {
  const { headCoach, family } = await seedDivision();
  const [phone, familyPhone] = await Promise.all([openPhone(headCoach), openPhone(family)]);

  await getButton(phone, 'Build teams').tap();
  await getButton(phone, 'Generate teams').tap();
  await getButton(phone, 'Publish teams').tap();

  await familyPhone.getByRole('button', { name: /(Blue|Red|Yellow) team/ }).click();
  await expect(familyPhone.getByText('Finn Doyle is on this team')).toBeVisible();
});

test('Home shows a coach their published team and its players', async ({ openPhone }) => {
  const division = await seedDivision();
  const { red } = await createTeams(division, { isPublished: false });
  const headCoachPhone = await openBoard(await openPhone(division.headCoach));
  await headCoachPhone.getByRole('button', { name: /^Red.*Add coach/ }).click();
  await headCoachPhone.getByRole('radio', { name: 'Sam Hughes' }).click();
  await getButton(headCoachPhone, 'Publish teams').click();

  const phone = await openPhone(division.coach);

  const firstNames = red.players.map((player) => player.name.split(' ')[0]);
  await expect(phone.getByRole('button', { name: 'My team Red' })).toContainText(
    firstNames.join(', '),
  );
});

test('by-level mode puts players of similar level together', async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision({ playerCount: 16 })).headCoach);

  await getButton(phone, 'Build teams').click();
  await phone.getByRole('radio', { name: 'By level' }).click();
  await getButton(phone, 'Generate teams').click();

  const [blueLevels, redLevels] = (await readTeams(phone, ['Blue', 'Red'])).map((players) =>
    players.map((player) => player.level),
  );
  const lowerBandTop = Math.min(Math.max(...blueLevels), Math.max(...redLevels));
  const upperBandBottom = Math.max(Math.min(...blueLevels), Math.min(...redLevels));
  expect(upperBandBottom).toBeGreaterThanOrEqual(lowerBandTop);
});

test('repeat mode restores the groupings of a session beyond the cache, minus absent players', async ({
  openPhone,
}) => {
  const { headCoach } = await seedDivision({ pastSessionCount: 6 });
  const { players } = (await headCoach.getSnapshot()).roster;
  const { responses } = await headCoach.getNextSession();
  const oldestSession = (await headCoach.sendRequest('GET', '/sessions')).trainingSessions.at(-1);
  const getName = ({ playerId }) => players.find((player) => player.id === playerId).name;
  const confirmedNames = responses.filter(({ answer }) => answer === 'yes').map(getName);
  const pastTeams = oldestSession.teams.map((team) => team.players.map(getName));
  const phone = await openPhone(headCoach);

  await getButton(phone, 'Build teams').click();
  await phone.getByRole('radio', { name: 'Repeat' }).click();
  await phone.getByRole('radio', { name: 'played' }).nth(5).click();
  await getButton(phone, 'Generate teams').click();

  await expect(async () => {
    const teams = await readTeams(phone, ['Blue', 'Red', 'Yellow']);
    const returningNames = teams.map((team) =>
      team
        .map(({ name }) => name)
        .filter((name) => pastTeams.flat().includes(name))
        .sort(),
    );
    expect(returningNames).toEqual(
      pastTeams.map((names) => names.filter((name) => confirmedNames.includes(name)).sort()),
    );
  }).toPass();
});

test('regenerating keeps attendance and coaches', async ({ openPhone }) => {
  const division = await seedDivision();
  await markArrivals(division.coach, (await createTeams(division)).blue, 3);
  const phone = await openBoard(await openPhone(division.headCoach));

  await getButton(phone, 'Rebuild teams').click();
  await phone.getByRole('radio', { name: '4 teams' }).click();
  await getButton(phone, 'Generate teams').click();
  await confirmDialog(phone, 'Replace teams');

  await expect(getTeamColumn(phone, 'Green')).toBeAttached();
  await expect(phone.getByRole('button', { name: /Arrived$/ })).toHaveCount(3);
  await expect(phone.getByRole('button', { name: /^Blue/ })).toContainText('Sam H.');
});

test('the builder is disabled, with the reason, when nobody has confirmed', async ({
  openPhone,
}) => {
  const { headCoach } = await seedDivision({ upcomingSessionCount: 0 });
  await createSession(headCoach);
  const phone = await openPhone(headCoach);

  await openBoard(phone);

  await expect(getButton(phone, 'Build teams')).toBeDisabled();
  await expect(phone.getByText('At least 2 players must be coming first.')).toBeVisible();
});

test('Publish is briefly disabled when it appears under the finger that generated the teams', async ({
  openPhone,
}) => {
  const phone = await openBoard(await openPhone((await seedDivision()).headCoach));
  await getButton(phone, 'Build teams from 36').click();
  await expect(getButton(phone, 'Generate teams')).toBeInViewport({ ratio: 1 });
  await phone.clock.pauseAt(Date.now() + 10_000);

  await getButton(phone, 'Generate teams').click();

  await expect(getButton(phone, 'Publish teams')).toBeDisabled();
});

test('publishing rebuilt teams disables Undo', async ({ openPhone }) => {
  const phone = await openPhone((await seedDivision()).headCoach);
  await getButton(phone, 'Build teams').click();
  await getButton(phone, 'Generate teams').click();
  await getButton(phone, 'Rebuild teams').click();
  await getButton(phone, 'Generate teams').click();
  await confirmDialog(phone, 'Replace teams');
  await expect(getButton(phone, 'Undo')).toBeEnabled();

  await getButton(phone, 'Publish teams').click();

  await expect(getButton(phone, 'Undo')).toBeDisabled();
});

import { expect } from '@playwright/test';

import { seedDivision } from '../support/api-client';
import { createTeams, markArrivals } from '../support/arrangements';
import { test } from '../support/fixtures';
import { getButton, openSetting, restartApp } from '../support/phone';
import { getTeamColumn, openBoard } from '../support/team-board';

const SUGGESTION_TITLE = 'Red has 8 of the 10 it needs';

/** Seeds teams of 12 with a minimum of 10, where Red has 8 arrivals. */
async function seedShortTeam({ otherArrivalCount = 12 } = {}) {
  const division = await seedDivision();
  const { blue, red, yellow } = await createTeams(division);
  await markArrivals(division.coach, red, 8);
  await markArrivals(division.coach, blue, otherArrivalCount);
  await markArrivals(division.coach, yellow, otherArrivalCount);
  return division;
}

test('a team below the minimum gets a suggestion that moves nobody until Apply', async ({
  openPhone,
}) => {
  const phone = await openBoard(await openPhone((await seedShortTeam()).coach));
  await expect(phone.getByText(SUGGESTION_TITLE)).toBeVisible();
  await expect(getTeamColumn(phone, 'Red')).toContainText('12 players');

  await getButton(phone, 'Apply').click();

  await expect(getTeamColumn(phone, 'Red')).toContainText('13 players');
});

test('no suggestion appears once the admin turns suggestions off', async ({ openPhone }) => {
  const phone = await openPhone((await seedShortTeam()).admin);
  await openSetting(phone, 'Division settings');
  await phone.getByRole('switch', { name: 'Suggest fixes' }).click();
  await getButton(phone, 'Save changes').click();
  await expect(getButton(phone, 'Sign out')).toBeVisible();
  await getButton(phone, 'Back').click();

  await openBoard(phone);

  await expect(phone.getByRole('button', { name: /^Red/ })).toContainText('8/12');
  await expect(phone.getByText(SUGGESTION_TITLE)).toBeHidden();
});

test('a merge is offered when moves cannot fill every team', async ({ openPhone }) => {
  const phone = await openBoard(
    await openPhone((await seedShortTeam({ otherArrivalCount: 10 })).headCoach),
  );
  await expect(phone.getByText('Merge Red into Blue.')).toBeVisible();

  await getButton(phone, 'Apply').click();

  await expect(getTeamColumn(phone, 'Blue')).toContainText('24 players');
});

test('a dismissed suggestion stays dismissed after a restart', async ({ openPhone }) => {
  const phone = await openBoard(await openPhone((await seedShortTeam()).coach));
  await getButton(phone, 'Dismiss').click();

  await restartApp(phone);
  await openBoard(phone);

  await expect(getTeamColumn(phone, 'Red')).toBeVisible();
  await expect(phone.getByText(SUGGESTION_TITLE)).toBeHidden();
});

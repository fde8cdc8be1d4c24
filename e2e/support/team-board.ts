import { openNextSession } from './phone';

/** Goes from Home to the next session's Teams tab, and returns `phone`. */
export function openBoard(phone) {
  return openNextSession(phone, 'Teams');
}

export function getTeamColumn(phone, bib) {
  return phone.getByRole('group', { name: `${bib} team` });
}

export function getBoardPlayer(phone, bib, player) {
  return getTeamColumn(phone, bib).getByRole('button', { name: `${player.name},` });
}

/** Returns the name and level of each player in a column. */
export async function readTeam(phone, bib) {
  const labels = await getTeamColumn(phone, bib)
    .getByRole('button')
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel));
  return labels.map((label) => ({
    name: label.split(',')[0],
    level: Number(/Level (\d)/.exec(label)[1]),
  }));
}

export async function moveByTap(phone, player, fromBib, toBib) {
  await getBoardPlayer(phone, fromBib, player).click();
  await phone
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${toBib}`) })
    .click();
}

import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { startDevApi } from '../../dev/api-process';
import { API_PORT } from '../support/environment';
import { requestJson } from '../support/request-json';

const SIMULATION_PORT = API_PORT + 3;
export const SIMULATION_API_URL = `http://127.0.0.1:${SIMULATION_PORT}`;

export function startServer() {
  return startDevApi(SIMULATION_PORT, ['--reset'], {
    DATABASE_NAME: `ruckcall_simulation_${SIMULATION_PORT}`,
  });
}

function sendRequest({ token }, method, path, body?) {
  return requestJson(method, path, { body, token, apiUrl: SIMULATION_API_URL });
}

/** Returns the signed-in accounts, by role, of a division with six players, two sessions and a tour. */
export async function seedSmallDivision() {
  const accounts = await sendRequest({}, 'POST', '/dev/divisions', { isEmpty: true });
  const { admin, family } = accounts;
  const players = ['Ada', 'Ben', 'Cai', 'Dev', 'Eli', 'Fay'].map((name) => ({
    id: randomUUID(),
    name,
  }));
  const sessions = [2, 6].map((dayCount) => ({
    id: randomUUID(),
    startsAt: addDays(new Date(), dayCount),
    location: 'Top pitch',
    blocks: [5, 10, 15, 20].map((minutes) => ({ id: randomUUID(), title: 'Drill', minutes })),
  }));
  const items = [
    ...players.map((player) => ({ kind: 'create_trial_player', ...player })),
    { kind: 'create_training_sessions', sessions },
  ].map((payload) => ({ id: randomUUID(), createdAt: new Date(), payload }));

  // The dev mailer would print every session email.
  await sendRequest(family, 'PATCH', '/account', { sessionEmailsEnabled: false });
  await sendRequest(admin, 'PATCH', '/division', { positions: [{ name: 'Forward' }] });
  await sendRequest(admin, 'POST', '/outbox', { items });
  await sendRequest(admin, 'PATCH', `/members/${family.memberId}`, {
    playerIds: [players[0].id, players[1].id],
  });
  await sendRequest(admin, 'POST', '/tours', {
    id: randomUUID(),
    name: 'Cardiff',
    departDate: addDays(new Date(), 60).toISOString().slice(0, 10),
    targetAmount: '9000.00',
    currency: 'GBP',
    documentKinds: ['Passport', 'Consent form'],
  });
  return accounts;
}

export async function fetchFullSync(account) {
  const { roster, trainingSessions, tours } = await sendRequest(account, 'GET', '/sync');
  return { roster, trainingSessions, tours };
}

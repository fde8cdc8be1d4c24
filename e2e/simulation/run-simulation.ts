import { millisecondsInMinute } from 'date-fns/constants';

import { assertInvariants } from './invariants';
import { MUTATION_KINDS } from './mutation-generators';
import { createRandom } from './random';
import { fetchFullSync, seedSmallDivision } from './server';
import { SimulatedPhone } from './simulated-phone';

const STEP_COUNT = 40;
const FAULT_PROBABILITY = 0.45;
const CLOCK_SKEW_MINUTES = [-1440, -20, 0, 20, 1440];
const TRAINING_DAY_KINDS = [
  'set_attendance',
  'set_response',
  'replace_teams',
  'move_players',
  'advance_block',
];

/** A phone can make any kind, so the server refuses those that its role does not allow. */
async function runStep(phone, random) {
  const kinds = random.pickItem([MUTATION_KINDS, MUTATION_KINDS, TRAINING_DAY_KINDS]);
  await phone.submitRandomMutation(random.pickItem(kinds), random);
  if (random.drawBoolean(0.1)) await phone.restartApp();
  if (random.drawBoolean(0.1)) phone.transport.isOffline = !phone.transport.isOffline;
  if (random.drawBoolean(0.1)) await phone.transport.flushRequests();
  if (random.drawBoolean(0.4)) await phone.flushQueues();
}

async function removeFaultsAndSync(phones) {
  for (const phone of phones) {
    Object.assign(phone.transport, { faultProbability: 0, isOffline: false });
    await phone.flushQueues();
    await phone.transport.flushRequests();
  }
  await Promise.all(phones.map((phone) => phone.flushQueues()));
}

/**
 * Runs three phones on a new division and asserts the invariants. `seed` determines the random
 * choices; the order of concurrent requests is left to the real network.
 */
export async function runSimulation(seed, transportOptions = {}) {
  const random = createRandom(seed);
  const accounts = await seedSmallDivision();
  const initialData = await fetchFullSync(accounts.admin);
  const phones = await Promise.all(
    ['admin', 'head_coach', random.pickItem(['coach', 'family'])].map((role) =>
      SimulatedPhone.start(accounts[role], {
        seed: `${seed}:${role}`,
        clockSkewMs: random.pickItem(CLOCK_SKEW_MINUTES) * millisecondsInMinute,
      }),
    ),
  );
  try {
    for (const { transport } of phones) {
      Object.assign(transport, { faultProbability: FAULT_PROBABILITY, ...transportOptions });
    }
    for (let step = 0; step < STEP_COUNT; step += 1) await runStep(random.pickItem(phones), random);
    await removeFaultsAndSync(phones);
    await assertInvariants({ phones, admin: accounts.admin, initialData });
  } finally {
    phones.forEach((phone) => phone.stopApp());
  }
  return phones.flatMap(({ transport }) => transport.deliveries);
}

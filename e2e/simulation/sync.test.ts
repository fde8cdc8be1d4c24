// One file, because node:test runs files in parallel and both suites use the server's port.
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { stopProcess } from '../../dev/api-process';
import openApi from '../../services/api/openapi.json';
import { assertSameState, replayAppliedMutations } from './invariants';
import { MUTATION_KINDS } from './mutation-generators';
import { createRandom } from './random';
import { runSimulation } from './run-simulation';
import { fetchFullSync, seedSmallDivision, startServer } from './server';
import { SimulatedPhone } from './simulated-phone';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);
const SAMPLE_COUNT_PER_KIND = 4;
// These give every other kind something to act on.
const SETUP_KINDS_BY_ROLE = {
  admin: [
    'replace_teams',
    'advance_block',
    'set_attendance',
    'set_response',
    'set_tour_response',
    'update_health_record',
    'create_medical_contact',
    'record_cash_payment',
    'create_receipt',
  ],
  family: ['create_receipt'],
};
// A family's reducers run on filtered data.
const FAMILY_KINDS = [
  'set_response',
  'set_tour_response',
  'create_receipt',
  'withdraw_receipt',
  'set_travel_document',
];
const REDUCER_CASES = [
  ...MUTATION_KINDS.map((kind) => ['admin', kind]),
  ...FAMILY_KINDS.map((kind) => ['family', kind]),
];

let server;

before(async () => {
  server = await startServer();
});

after(() => server && stopProcess(server));

describe('the reducers and the server', () => {
  it('are compared for every mutation kind of openapi.json', () => {
    const { mapping } = openApi.components.schemas.Mutation.discriminator;

    assert.deepEqual(MUTATION_KINDS.toSorted(), Object.keys(mapping).toSorted());
  });

  for (const [role, kind] of REDUCER_CASES) {
    it(`produce the same state for ${kind} as ${role}`, async (test) => {
      const account = (await seedSmallDivision())[role];
      const phone = await SimulatedPhone.start(account, { seed: kind });
      test.after(() => phone.stopApp());
      const initialData = phone.state.view;
      // Every mutation targets the next session.
      const random = { ...createRandom(kind), drawBoolean: () => true };
      for (const setupKind of SETUP_KINDS_BY_ROLE[role])
        await phone.submitRandomMutation(setupKind, random);
      await phone.flushQueues();
      const serverStates = new Set([JSON.stringify(await fetchFullSync(account))]);

      for (let index = 0; index < SAMPLE_COUNT_PER_KIND; index += 1) {
        await phone.submitRandomMutation(kind, random);
        await phone.flushQueues();

        const serverData = await fetchFullSync(account);
        assertSameState(replayAppliedMutations(initialData, [phone]), serverData);
        serverStates.add(JSON.stringify(serverData));
      }
      assert.deepEqual(phone.state.outbox, []);
      assert.ok(serverStates.size > 1, `no ${kind} sample changed the server's state`);
    });
  }
});

describe('three phones on a faulty network', () => {
  it('converge, with each mutation applied once or shown to its user', async (test) => {
    const deliveries = [];
    for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
      await test.test(`seed ${seed}`, async () => {
        deliveries.push(...(await runSimulation(seed)));
      });
    }

    const statuses = [...new Map(deliveries.map(({ id, status }) => [id, status])).values()];
    for (const status of new Set(statuses)) {
      test.diagnostic(`${status}: ${statuses.filter((value) => value === status).length}`);
    }
    test.diagnostic(`repeated deliveries: ${deliveries.length - statuses.length}`);
  });

  it('fail the invariants when the server cannot deduplicate', async () => {
    await assert.rejects(async () => {
      for (const seed of [1, 2, 3, 4, 5]) await runSimulation(seed, { replacesItemIds: true });
    }, assert.AssertionError);
  });
});

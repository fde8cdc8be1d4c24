import { AsyncLocalStorage } from 'node:async_hooks';

import { AppRuntime } from '@/sync/app-runtime';

import { createTestDevice } from '../../mobile/tests/support/test-device';
import { FaultyTransport } from './faulty-transport';
import { generateMutation } from './mutation-generators';
import { createRandom } from './random';
import { SIMULATION_API_URL } from './server';

const UPLOAD_KINDS = ['create_receipt', 'set_travel_document'];
const FILE_URI = 'cache/scan.pdf';

// The phones share a process, so each one's clock skew follows its asynchronous call chain.
const clockSkewStorage = new AsyncLocalStorage();
const getRealTimeMs = Date.now;
Date.now = () => getRealTimeMs() + (clockSkewStorage.getStore() ?? 0);

function createSilentNotifier() {
  return { notifySessionCreated: async () => undefined };
}

/** The app's sync engine on sql.js, behind a FaultyTransport. */
export class SimulatedPhone {
  account;
  clockSkewMs;
  transport;
  device;
  runtime;
  /** The queue entries that the user made, in order. */
  submittedEntries = [];

  /** Returns a phone that has signed in and synced. */
  static async start(account, { seed, clockSkewMs = 0 }) {
    const transport = new FaultyTransport(createRandom(seed));
    const device = await createTestDevice(SIMULATION_API_URL, (request) =>
      clockSkewStorage.run(0, transport.fetch, request),
    );
    const phone = Object.assign(new SimulatedPhone(), { account, clockSkewMs, transport, device });
    await phone.restartApp();
    const { token, memberId } = account;
    await phone.runWithClock(() => phone.runtime.signIn({ token, memberId, needsWelcome: false }));
    await phone.flushQueues();
    device.cachedFiles.set(FILE_URI, '%PDF-1.7 scanned page');
    return phone;
  }

  get memberSession() {
    return this.runtime?.store.getState().memberSession;
  }

  get state() {
    return this.memberSession.store.getState();
  }

  runWithClock(task) {
    return clockSkewStorage.run(this.clockSkewMs, task);
  }

  stopApp() {
    this.memberSession?.stop();
  }

  async restartApp() {
    this.stopApp();
    // Both runtimes use one connection, and this query runs after the old one's last transaction.
    await this.runtime?.countUnsentChanges();
    this.runtime = await this.runWithClock(() =>
      AppRuntime.launch(this.device.services, createSilentNotifier),
    );
  }

  flushQueues() {
    return this.runWithClock(() => this.memberSession.flushQueues());
  }

  /** Does nothing when the phone shows nothing that `kind` could act on. */
  submitRandomMutation(kind, random) {
    return this.runWithClock(async () => {
      const mutation = generateMutation(kind, this.memberSession, random);
      if (mutation === null) return;
      if (UPLOAD_KINDS.includes(kind)) await this.memberSession.submitUpload(mutation, FILE_URI);
      else await this.memberSession.submitMutations([mutation]);
      const { outbox, uploads } = this.state;
      this.submittedEntries.push(
        [...outbox, ...uploads].find(({ payload }) => payload === mutation),
      );
    });
  }
}

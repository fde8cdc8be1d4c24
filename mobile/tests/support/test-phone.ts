import { randomUUID } from 'node:crypto';

import { InMemoryApi } from '@dev/stand-ins/in-memory-api';

import { AppRuntime } from '@/sync/app-runtime';
import { createLocalNotifier } from '@/sync/local-notifier';
import { buildSetAttendance } from '@/sync/mutation-builders';

import { buildDivisionData, NOW } from './division';
import { createTestDevice } from './test-device';

/** Starts fake timers at NOW, which also drops those of the previous test. */
export function startApi(divisionOptions?) {
  jest.useFakeTimers({ now: new Date(NOW) });
  return new InMemoryApi(buildDivisionData(divisionOptions));
}

/** Applies `payload` on the server, as if from the admin's phone. */
export function applyRemoteMutation(api, payload) {
  api.division.applyItem('admin', {
    id: randomUUID(),
    createdAt: new Date().toISOString(),
    payload,
  });
}

/** Runs pending promises and the timers that are due within `elapsedMs`. */
export function advanceTime(elapsedMs = 0) {
  return jest.advanceTimersByTimeAsync(elapsedMs);
}

/** Returns the first session's attendance states by player id. */
export function getMarks({ trainingSessions }) {
  return Object.fromEntries(
    trainingSessions[0].attendance.map((mark) => [mark.playerId, mark.state]),
  );
}

/** A test device that records its requests to `api` and lets a test intercept them. */
export class TestPhone {
  api;
  device;
  runtime;
  requests = [];
  /** A handler is called with a function that forwards the request. The path `*` matches all. */
  handlerByPath = new Map();

  static async create(api) {
    const phone = new TestPhone();
    phone.api = api;
    phone.device = await createTestDevice('https://api.example.com', (request) =>
      phone.sendRequest(request),
    );
    return phone;
  }

  get memberSession() {
    return this.runtime.store.getState().memberSession;
  }

  get state() {
    return this.memberSession.store.getState();
  }

  async sendRequest(request) {
    const { pathname, searchParams } = new URL(request.url);
    const body = pathname === '/outbox' ? await request.clone().json() : undefined;
    this.requests.push({
      request,
      pathname,
      body,
      since: searchParams.get('since'),
      timeMs: Date.now(),
    });
    const forwardRequest = () => this.api.fetch(request);
    const handler = this.handlerByPath.get(pathname) ?? this.handlerByPath.get('*');
    return handler ? handler(forwardRequest) : forwardRequest();
  }

  listRequests(path) {
    return this.requests.filter(({ pathname }) => pathname === path);
  }

  interceptOnce(path, handler) {
    this.handlerByPath.set(path, (forwardRequest) => {
      this.handlerByPath.delete(path);
      return handler(forwardRequest);
    });
  }

  dropNextResponse(path) {
    this.interceptOnce(path, async (forwardRequest) => {
      await forwardRequest();
      throw new TypeError('Network request failed');
    });
  }

  /** Returns the function that delivers the response. */
  deferNextResponse(path) {
    let resolveDelivery;
    const delivery = new Promise((resolve) => (resolveDelivery = resolve));
    this.interceptOnce(path, (forwardRequest) => forwardRequest().finally(() => delivery));
    return () => {
      resolveDelivery();
      return advanceTime();
    };
  }

  /** Also restarts a running app. */
  async launchApp() {
    this.runtime?.store.getState().memberSession?.stop();
    this.runtime = await AppRuntime.launch(this.device.services, createLocalNotifier);
    await advanceTime();
  }

  async signIn(role) {
    await this.runtime.signIn(this.api.createCredentials(role));
    await advanceTime();
  }

  async submitMutations(...mutations) {
    await this.memberSession.submitMutations(mutations);
    await advanceTime();
  }

  markPlayers(playerIds, state = 'arrived') {
    return this.submitMutations(
      ...playerIds.map((id) => buildSetAttendance(this.memberSession, 'session-1', id, state)),
    );
  }

  async submitReceipt(id = 'receipt-1') {
    const draft = {
      kind: 'create_receipt',
      id,
      tourId: 'tour-1',
      playerId: 'ada',
      amount: '50.00',
    };
    this.device.cachedFiles.set('cache/photo.jpg', 'photo content');
    await this.memberSession.submitUpload(draft, 'cache/photo.jpg');
    await advanceTime();
  }

  readQueueRows() {
    return this.device.database.queryRows('SELECT * FROM queue_entry ORDER BY sequence');
  }

  async readCacheText() {
    const rows = await this.device.database.queryRows('SELECT value FROM cache');
    return rows.map((row) => row.value).join('');
  }

  setDatabaseReadOnly(isReadOnly) {
    return this.device.database.executeScript(`PRAGMA query_only = ${isReadOnly}`);
  }
}

/** Returns a phone that has signed in, synced and handled the stream's first event. */
export async function startPhone(api, role = 'coach') {
  const phone = await TestPhone.create(api);
  await phone.launchApp();
  await phone.signIn(role);
  await advanceTime(100);
  phone.requests = [];
  return phone;
}

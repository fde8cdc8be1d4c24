import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { buildErrorResponse } from '@dev/stand-ins/in-memory-api';
import { advanceTime, getMarks, startApi, startPhone } from '@tests/support/test-phone';

let api;
let phone;

beforeEach(async () => {
  api = startApi();
  phone = await startPhone(api);
});

describe('with a mark queued offline', () => {
  beforeEach(async () => {
    api.isOffline = true;
    await phone.markPlayers(['ada']);
  });

  it('doubles the retry delay up to 15 seconds', async () => {
    await advanceTime(30_000);

    const times = phone.listRequests('/outbox').map(({ timeMs }) => timeMs);
    const delays = times.slice(1).map((timeMs, index) => timeMs - times[index]);
    expect(delays).toEqual([1000, 2000, 4000, 8000, 15_000]);
  });

  it('counts the attempts of each item', async () => {
    await phone.markPlayers(['ben']);

    await advanceTime(3000);

    expect(await phone.readQueueRows()).toMatchObject([{ attempts: 3 }, { attempts: 2 }]);
  });

  it('leaves further marks to the scheduled retry', async () => {
    await phone.markPlayers(['ben']);

    expect(phone.listRequests('/outbox')).toHaveLength(1);
  });

  it('resets the retry delay after a success', async () => {
    await advanceTime(30_000);
    api.isOffline = false;
    await advanceTime(16_000);
    phone.interceptOnce('/outbox', () => buildErrorResponse(500, 'server_error'));
    await phone.markPlayers(['ben']);

    await advanceTime(1000);

    expect(getMarks(api.division.data)).toEqual({ ada: 'arrived', ben: 'arrived' });
  });

  it.each([
    ['the system reports a connection', 'connectivity', true],
    ['the system reports no connection although requests succeed', 'connectivity', false],
    ['the app enters the foreground', 'foreground', true],
  ])('sends it at once when %s', async (_description, eventName, value) => {
    api.isOffline = false;

    phone.device.events.emit(eventName, value);
    await advanceTime();

    expect(getMarks(api.division.data)).toEqual({ ada: 'arrived' });
    expect(phone.state).toMatchObject({ outbox: [], syncFailure: null });
  });
});

it.each([408, 429, 500, 503])('retries after HTTP %i', async (status) => {
  phone.interceptOnce('/outbox', () => buildErrorResponse(status, 'server_error'));
  await phone.markPlayers(['ada']);
  expect(phone.state).toMatchObject({ outbox: [{ status: 'pending' }], syncFailure: 'server' });

  await advanceTime(1000);

  expect(getMarks(api.division.data)).toEqual({ ada: 'arrived' });
});

it.each([200, 401, 403, 511])(
  "treats a captive portal's HTTP %i page as offline and loses nothing",
  async (status) => {
    const { snapshot } = phone.state;
    const headers = { 'Content-Type': 'text/html' };
    phone.handlerByPath.set(
      '*',
      () => new Response('<h1>Clubhouse Wi-Fi</h1>', { status, headers }),
    );

    await phone.markPlayers(['ada']);
    await phone.submitReceipt();

    expect(phone.state).toMatchObject({ snapshot, syncFailure: 'network' });
    expect(await phone.readQueueRows()).toMatchObject([
      { queue: 'outbox', status: 'pending' },
      { queue: 'uploads', status: 'pending' },
    ]);
  },
);

it('times out and retries a request that never settles', async () => {
  phone.interceptOnce('/outbox', () => new Promise(() => undefined));
  await phone.markPlayers(['ada']);

  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(phone.state.syncFailure).toBe('network');
  await advanceTime(1000);

  expect(getMarks(api.division.data)).toEqual({ ada: 'arrived' });
});

it('backs off when even a full response lacks a listed session', async () => {
  api.delayMs = 10;
  phone.handlerByPath.set('/sync', async (forwardRequest) => {
    const body = await (await forwardRequest()).json();
    return Response.json({ ...body, trainingSessionIds: ['missing'] });
  });

  void phone.memberSession.syncNow();
  await advanceTime(900);

  expect(phone.listRequests('/sync')).toHaveLength(2);
});

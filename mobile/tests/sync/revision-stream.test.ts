import { advanceTime, applyRemoteMutation, startApi, startPhone } from '@tests/support/test-phone';

const STREAM_TIMEOUT_MS = 40_000;

let api;
let phone;

function addRemotePlayer(name) {
  applyRemoteMutation(api, { kind: 'create_trial_player', id: name, name });
}

beforeEach(async () => {
  api = startApi();
  phone = await startPhone(api);
});

it('syncs once for a burst of revisions', async () => {
  ['Fay', 'Gus', 'Hal'].forEach(addRemotePlayer);

  await advanceTime(100);

  expect(phone.listRequests('/sync')).toHaveLength(1);
  expect(phone.state.view).toEqual(api.division.data);
});

it('does not sync for the revision of its own write', async () => {
  await phone.markPlayers(['ada']);

  await advanceTime(100);

  expect(phone.listRequests('/sync')).toEqual([]);
});

it('syncs again for a revision that arrives during a sync', async () => {
  const deliverResponse = phone.deferNextResponse('/sync');
  addRemotePlayer('Fay');
  await advanceTime(100);
  addRemotePlayer('Gus');
  await advanceTime(100);

  await deliverResponse();

  expect(phone.state.view).toEqual(api.division.data);
});

it('reconnects a silent stream', async () => {
  await advanceTime(STREAM_TIMEOUT_MS + 1000);

  expect(phone.listRequests('/events')).toHaveLength(1);
  expect(api.division.revisionListeners.size).toBe(1);
});

it('detects a lost connection when the stream ends', async () => {
  api.isOffline = true;

  await advanceTime(STREAM_TIMEOUT_MS);

  expect(phone.state.syncFailure).toBe('network');
});

it('backs off while it cannot reconnect', async () => {
  api.isOffline = true;

  await advanceTime(STREAM_TIMEOUT_MS + 1000 + 2000 + 4000);

  expect(phone.listRequests('/events')).toHaveLength(3);
});

it('stays closed in the background when connectivity changes', async () => {
  phone.device.events.emit('foreground', false);

  phone.device.events.emit('connectivity', true);
  await advanceTime(5000);

  expect(api.division.revisionListeners.size).toBe(0);
});

it('reopens in the foreground', async () => {
  phone.device.events.emit('foreground', false);

  phone.device.events.emit('foreground', true);
  await advanceTime();

  expect(api.division.revisionListeners.size).toBe(1);
});

it('leaves no stream, timer or subscription after a sign-out', async () => {
  await phone.runtime.signOut();
  await advanceTime();

  expect(api.division.revisionListeners.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
  expect(phone.device.events.eventNames()).toEqual([]);
});

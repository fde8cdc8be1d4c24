import { millisecondsInMinute } from 'date-fns/constants';

import { estimateServerOffsetMs, getServerTimeMs } from '@/sync/clock';
import {
  advanceTime,
  applyRemoteMutation,
  getMarks,
  startApi,
  startPhone,
} from '@tests/support/test-phone';

/** The app reads `Date.now()`, while the API stand-in reads `new Date()`, which stays correct. */
async function runWithClockSkew(skewMs, task) {
  const nowSpy = jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + skewMs);
  await task().finally(() => nowSpy.mockRestore());
}

it('lets a later mark win over one from a phone whose clock is 20 minutes fast', async () => {
  const api = startApi();
  const fastPhone = await startPhone(api, 'coach');
  const otherPhone = await startPhone(api, 'head_coach');
  await runWithClockSkew(20 * millisecondsInMinute, async () => {
    await fastPhone.memberSession.syncNow();
    await fastPhone.markPlayers(['ada'], 'absent');
  });
  await advanceTime(10);
  expect(getMarks(otherPhone.state.view)).toEqual({});

  await otherPhone.markPlayers(['ada'], 'arrived');
  await advanceTime(100);

  expect(getMarks(fastPhone.state.view)).toEqual({ ada: 'arrived' });
  expect(getMarks(otherPhone.state.view)).toEqual({ ada: 'arrived' });
});

it('lets a mark win over a visible one whose timestamp is in the future', async () => {
  const api = startApi();
  const at = '2027-01-16T09:45:00Z';
  applyRemoteMutation(api, {
    kind: 'set_attendance',
    sessionId: 'session-1',
    playerId: 'ada',
    state: 'absent',
    at,
  });
  const phone = await startPhone(api);

  await phone.markPlayers(['ada'], 'arrived');

  expect(getMarks(api.division.data)).toEqual({ ada: 'arrived' });
});

it('keeps the server time when a response is delivered after the app was suspended', async () => {
  const phone = await startPhone(startApi());
  const deliverResponse = phone.deferNextResponse('/outbox');
  await phone.markPlayers(['ada']);

  jest.setSystemTime(Date.now() + 30 * millisecondsInMinute);
  await deliverResponse();

  expect(getServerTimeMs(phone.memberSession.store)).toBe(Date.now());
});

it.each([
  { previousMs: 0, serverTimeMs: 1100, expectedMs: 0 },
  { previousMs: 0, serverTimeMs: 9000, expectedMs: 7800 },
  { previousMs: 7900, serverTimeMs: 9000, expectedMs: 7900 },
  { previousMs: 7900, serverTimeMs: 200, expectedMs: -1000 },
])(
  'estimates offset $expectedMs from offset $previousMs and server time $serverTimeMs',
  ({ previousMs, serverTimeMs, expectedMs }) => {
    const roundTrip = { sentAtMs: 1000, receivedAtMs: 1200 };
    const serverTime = new Date(serverTimeMs).toISOString();

    expect(estimateServerOffsetMs(previousMs, serverTime, roundTrip)).toBe(expectedMs);
  },
);

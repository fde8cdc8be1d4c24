import { advanceTime, applyRemoteMutation, startApi, startPhone } from '@tests/support/test-phone';

let phone;

/** Each session's id is its date. */
function buildCreateSessions(...dates) {
  const sessions = dates.map((date) => ({
    id: date,
    startsAt: `${date}T10:00:00Z`,
    location: 'Lower pitch',
    blocks: [],
  }));
  return { kind: 'create_training_sessions', sessions };
}

function listNotifications() {
  return [...phone.device.notificationById.values()];
}

beforeEach(async () => {
  phone = await startPhone(startApi(), 'head_coach');
});

it('shows one notification, for the earliest session of a new series', async () => {
  const scheduleNotification = jest.spyOn(
    phone.device.services.notifications,
    'scheduleNotification',
  );

  applyRemoteMutation(phone.api, buildCreateSessions('2027-01-30', '2027-01-23'));
  await advanceTime(100);

  expect(scheduleNotification.mock.calls.flat()).toMatchObject([
    {
      title: expect.stringContaining('U12'),
      body: expect.stringContaining('Lower pitch'),
      target: { sessionId: '2027-01-23', tab: 'responses' },
      date: null,
    },
  ]);
});

it('shows none for the full sync after a sign-in', async () => {
  applyRemoteMutation(phone.api, buildCreateSessions('2027-01-23'));

  await phone.signIn('head_coach');

  expect(phone.state.view.trainingSessions).toHaveLength(2);
  expect(listNotifications()).toEqual([]);
});

it('shows none for a session created on this phone', async () => {
  await phone.submitMutations(buildCreateSessions('2027-01-23'));

  expect(listNotifications()).toEqual([]);
});

it('shows none for a past session', async () => {
  applyRemoteMutation(phone.api, buildCreateSessions('2027-01-09'));

  await advanceTime(100);

  expect(phone.state.view.trainingSessions).toHaveLength(2);
  expect(listNotifications()).toEqual([]);
});

it('completes the sync when the notification fails', async () => {
  jest
    .spyOn(phone.device.services.notifications, 'scheduleNotification')
    .mockRejectedValue(new Error('notifications are unavailable'));

  applyRemoteMutation(phone.api, buildCreateSessions('2027-01-23'));
  await advanceTime(100);

  expect(phone.state.syncFailure).toBeNull();
  expect(phone.state.view.trainingSessions).toHaveLength(2);
});

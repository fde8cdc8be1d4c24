import { Platform } from 'react-native';

import { createNotifications } from '@/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: async (request) => mockRequests.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => mockRequests.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockRequests.clear(),
}));

const ExpoNotifications = jest.requireMock('expo-notifications');

const NOW_MS = Date.parse('2027-01-16T10:00:00Z');
const NOTIFICATION = {
  id: 'block-end',
  title: 'Time is up',
  body: 'Next: Tackling',
  channelName: 'Training',
  target: { sessionId: 'session-1', tab: 'live' },
  date: new Date(NOW_MS + 600_000),
} as const;

const mockRequests = new Map();
let notifications;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
  mockRequests.clear();
  ExpoNotifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  notifications = createNotifications();
});

describe('createNotifications', () => {
  it('shows notifications with sound while the app is in the foreground', async () => {
    const [{ handleNotification }] = ExpoNotifications.setNotificationHandler.mock.lastCall;

    const behavior = await handleNotification();

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });
});

describe('getPermissionStatus', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('maps %j to %s', async (permission, expectedStatus) => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue(permission);

    expect(await notifications.getPermissionStatus()).toBe(expectedStatus);
  });
});

describe('requestPermission', () => {
  it.each([
    [{ granted: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'denied'],
  ])('maps %j to %s', async (permission, expectedStatus) => {
    ExpoNotifications.requestPermissionsAsync.mockResolvedValue(permission);

    expect(await notifications.requestPermission('Training')).toBe(expectedStatus);
  });

  it('creates the channel before the request, on Android only', async () => {
    let channelsAtRequest;
    ExpoNotifications.requestPermissionsAsync.mockImplementation(async () => {
      const { calls } = ExpoNotifications.setNotificationChannelAsync.mock;
      channelsAtRequest = calls.map(([, channel]) => channel);
      return { granted: true };
    });

    await notifications.requestPermission('Training');

    expect(channelsAtRequest).toMatchObject(
      Platform.select({ android: [{ name: 'Training', importance: 'high' }], default: [] }),
    );
  });
});

describe('scheduleNotification', () => {
  it('stores the text and the target in the content', async () => {
    await notifications.scheduleNotification(NOTIFICATION);

    expect(mockRequests.get('block-end').content).toMatchObject({
      title: 'Time is up',
      body: 'Next: Tackling',
      data: { sessionId: 'session-1', tab: 'live' },
    });
  });

  it.each([
    ['no date at once', null, {}],
    ['a future date exactly', new Date(NOW_MS + 60_000), { type: 'date', date: NOW_MS + 60_000 }],
    ['an imminent date in 2 seconds', new Date(NOW_MS + 1), { type: 'date', date: NOW_MS + 2000 }],
  ])('triggers %s', async (_case, date, expectedTrigger) => {
    await notifications.scheduleNotification({ ...NOTIFICATION, date });

    const { trigger } = mockRequests.get('block-end');
    expect(trigger).toEqual({ channelId: 'training', ...expectedTrigger });
  });

  it('only cancels the earlier notification when the date has passed', async () => {
    await notifications.scheduleNotification(NOTIFICATION);

    await notifications.scheduleNotification({ ...NOTIFICATION, date: new Date(NOW_MS - 1) });

    expect(mockRequests.size).toBe(0);
  });

  it('does nothing without permission', async () => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    await notifications.scheduleNotification(NOTIFICATION);

    expect(mockRequests.size).toBe(0);
  });
});

describe('cancelNotification', () => {
  it('cancels a notification that is still being scheduled', async () => {
    await Promise.all([
      notifications.scheduleNotification(NOTIFICATION),
      notifications.cancelNotification(NOTIFICATION.id),
    ]);

    expect(mockRequests.size).toBe(0);
  });
});

describe('cancelAllNotifications', () => {
  it('cancels pending notifications', async () => {
    await notifications.scheduleNotification(NOTIFICATION);

    await notifications.cancelAllNotifications();

    expect(mockRequests.size).toBe(0);
  });

  it('dismisses delivered notifications', async () => {
    await notifications.cancelAllNotifications();

    expect(ExpoNotifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

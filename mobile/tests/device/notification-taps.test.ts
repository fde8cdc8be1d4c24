import { subscribeToTaps } from '@/device/notification-taps';

const TARGET = { sessionId: 'session-1', tab: 'live' };

let mockLastResponse;
let mockNativeListener;

jest.mock('expo-notifications', () => ({
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
  addNotificationResponseReceivedListener: (listener) => {
    mockNativeListener = listener;
    return { remove: () => (mockNativeListener = null) };
  },
}));

function tapNotification(data, { deliveryTime = 1 } = {}) {
  const request = { identifier: 'block-end', content: { data } };
  mockLastResponse = { notification: { date: deliveryTime, request } };
  mockNativeListener?.(mockLastResponse);
}

describe('subscribeToTaps', () => {
  const listener = jest.fn();

  beforeEach(() => {
    listener.mockClear();
    mockLastResponse = null;
    mockNativeListener = null;
  });

  it('reports the target of a tap', () => {
    subscribeToTaps(listener);

    tapNotification(TARGET);

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  it('reports the launch tap to the first subscription only', () => {
    tapNotification(TARGET);

    subscribeToTaps(listener);
    subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  it('ignores an event that repeats the launch tap', () => {
    tapNotification(TARGET, { deliveryTime: 1 });
    subscribeToTaps(listener);

    tapNotification(TARGET, { deliveryTime: 1 });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a later notification with the same id', () => {
    subscribeToTaps(listener);

    tapNotification(TARGET, { deliveryTime: 1 });
    tapNotification(TARGET, { deliveryTime: 2 });

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it.each([[undefined], [{ tab: 'live' }], [{ sessionId: 'session-1', tab: 'money' }]])(
    'ignores the invalid target %j',
    (data) => {
      subscribeToTaps(listener);

      tapNotification(data);

      expect(listener).not.toHaveBeenCalled();
    },
  );

  it('reports nothing after unsubscribing', () => {
    const unsubscribe = subscribeToTaps(listener);

    unsubscribe();
    tapNotification(TARGET);

    expect(listener).not.toHaveBeenCalled();
  });
});

import { Platform } from 'react-native';

import { waitForNativeDismissal } from '@/device/native-dismissal';

beforeEach(() => jest.useFakeTimers());

it.each([
  { platform: 'android', elapsedMs: 0, expectedCallCount: 1 },
  { platform: 'ios', elapsedMs: 699, expectedCallCount: 0 },
  { platform: 'ios', elapsedMs: 700, expectedCallCount: 1 },
])(
  'resolves $expectedCallCount times after $elapsedMs ms on $platform',
  async ({ platform, elapsedMs, expectedCallCount }) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const onDismissed = jest.fn();

    waitForNativeDismissal().then(onDismissed);
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(onDismissed).toHaveBeenCalledTimes(expectedCallCount);
  },
);

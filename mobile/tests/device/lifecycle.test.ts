import { AppState } from 'react-native';

import { createLifecycle } from '@/device/lifecycle';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const NetInfo = jest.requireMock('@react-native-community/netinfo');

describe('createLifecycle', () => {
  it('disables the third-party reachability probe', () => {
    createLifecycle();

    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });
});

describe('subscribeToConnectivity', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as %s', (isConnected, expectedValue) => {
    const listener = jest.fn();
    createLifecycle().subscribeToConnectivity(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(expectedValue);
  });
});

describe('subscribeToForeground', () => {
  it.each([
    ['active', [true]],
    ['background', [false]],
    ['inactive', []],
  ])('reports the app state %s as %j', (state, expectedValues) => {
    const listener = jest.fn();
    createLifecycle().subscribeToForeground(listener);
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    emitState(state);

    expect(listener.mock.calls.flat()).toEqual(expectedValues);
  });

  it('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove });
    const unsubscribe = createLifecycle().subscribeToForeground(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

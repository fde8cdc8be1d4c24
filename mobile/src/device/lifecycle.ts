import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Lifecycle, Unsubscribe } from './device-services';

export function createLifecycle(): Lifecycle {
  // The default reachability probe polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { subscribeToConnectivity, subscribeToForeground };
}

function subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe {
  // Null means unknown, which is no evidence of being offline.
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected ?? true));
}

function subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS reports `inactive` under a system prompt or Control Center, with the app still running.
    if (state === 'active' || state === 'background') listener(state === 'active');
  });
  return () => subscription.remove();
}

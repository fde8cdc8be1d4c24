import { useEffect, useState } from 'react';

import { selectServerOffsetMs } from '@/sync/clock';

import { useDeviceServices } from './use-device-services';
import { useSyncState } from './use-member-session';

const DEFAULT_INTERVAL_MS = 15_000;

/** Returns the server's time in milliseconds, refreshed every `intervalMs` and on foregrounding. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const { lifecycle } = useDeviceServices();
  // Rounded, so that the jitter of each sync causes no render.
  const offsetSeconds = useSyncState(
    (state) => Math.trunc(selectServerOffsetMs(state) / 1000) || 0,
  );
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);

  useEffect(() => {
    const refreshTime = (): void => setDeviceTimeMs(Date.now());
    const interval = setInterval(refreshTime, intervalMs);
    const unsubscribe = lifecycle.subscribeToForeground(refreshTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [intervalMs, lifecycle]);

  return deviceTimeMs + offsetSeconds * 1000;
}

import type { SyncState, SyncStore } from './state';

/** When a request was sent and its response received, in device time. */
export interface RoundTrip {
  sentAtMs: number;
  receivedAtMs: number;
}

/**
 * Keeps `previousOffsetMs` while it puts `serverTime` within the round trip, so that a slow response,
 * or one delivered after the app was suspended, does not shift the clock.
 */
export function estimateServerOffsetMs(
  previousOffsetMs: number,
  serverTime: string,
  { sentAtMs, receivedAtMs }: RoundTrip,
): number {
  const serverTimeMs = Date.parse(serverTime);
  const deviceTimeMs = serverTimeMs - previousOffsetMs;
  const isConsistent = sentAtMs <= deviceTimeMs && deviceTimeMs <= receivedAtMs;
  return isConsistent ? previousOffsetMs : serverTimeMs - receivedAtMs;
}

export function selectServerOffsetMs({ snapshot }: SyncState): number {
  return snapshot?.cursor.serverOffsetMs ?? 0;
}

/** Returns the device time corrected by the offset measured at the last sync. */
export function getServerTimeMs(store: SyncStore): number {
  return Date.now() + selectServerOffsetMs(store.getState());
}

/** Returns the `at` of a new write, later than `visibleAt` so that it wins over what the user saw. */
export function createTimestamp(store: SyncStore, visibleAt?: string): string {
  const earliestMs = visibleAt === undefined ? 0 : Date.parse(visibleAt) + 1;
  return new Date(Math.max(getServerTimeMs(store), earliestMs)).toISOString();
}

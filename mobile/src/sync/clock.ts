import type { SyncStore } from './state';

export function getServerOffsetMs(store: SyncStore): number {
  return store.getState().snapshot?.cursor.serverOffsetMs ?? 0;
}

/** Returns the device time corrected by the offset measured at the last sync. */
export function getServerTimeMs(store: SyncStore): number {
  return Date.now() + getServerOffsetMs(store);
}

/** Returns the `at` of a new write, later than `visibleAt` so that it wins over what the user saw. */
export function createTimestamp(store: SyncStore, visibleAt?: string): string {
  const earliestMs = visibleAt === undefined ? 0 : Date.parse(visibleAt) + 1;
  return new Date(Math.max(getServerTimeMs(store), earliestMs)).toISOString();
}

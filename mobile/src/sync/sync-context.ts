import type { Api } from '@/api/client';
import type { Database, DeviceServices } from '@/device/device-services';

import type { SyncStore } from './state';
import type { Storage } from './storage/storage';

/** What the parts of one sign-in share. */
export interface SyncContext {
  services: DeviceServices;
  api: Api;
  store: SyncStore;
  storage: Storage;
  /** Aborted when the sign-in ends. */
  signal: AbortSignal;
}

/** Rejects after the sign-in has ended, so that a late response cannot restore deleted data. */
export function commitTransaction(
  context: Pick<SyncContext, 'storage' | 'signal'>,
  task: (database: Database) => Promise<void>,
): Promise<void> {
  if (context.signal.aborted) return Promise.reject(new Error('context.signal is aborted'));
  return context.storage.runTransaction(task);
}

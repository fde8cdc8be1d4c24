import { createLocalNotifier } from './local-notifier';
import { SyncRuntime } from './sync-runtime';

export type { RuntimeState } from './sync-runtime';

/** Adds the local Notifier, whose translations need Expo. SyncRuntime itself runs in plain Node. */
export class AppRuntime extends SyncRuntime {
  protected readonly createNotifier = createLocalNotifier;
}

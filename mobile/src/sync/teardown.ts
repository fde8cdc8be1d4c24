import type { DeviceServices } from '@/device/device-services';

import { runBestEffort } from './retry';
import { deleteCache } from './storage/cache-table';
import { deleteCredentials } from './storage/credentials';
import { deleteAllEntries } from './storage/queue-table';
import { writeSetting } from './storage/settings-table';
import { guardStorage, type Storage } from './storage/storage';

/** Each scope includes the ones before it. `everything` adds the queues and their files. */
export type TeardownScope = 'credentials' | 'cache' | 'everything';

/** The only function that deletes a member's data from the phone. */
export async function deleteLocalData(
  services: DeviceServices,
  storage: Storage,
  scope: TeardownScope,
): Promise<void> {
  runBestEffort(services.notifications.cancelAllNotifications());
  // The steps start together, so that one's failure does not skip another.
  await Promise.all([
    deleteCredentials(services.secureStorage),
    storage.runTransaction(async (database) => {
      await writeSetting(database, 'isSignedIn', false);
      if (scope !== 'credentials') await deleteCache(database);
      if (scope === 'everything') await deleteAllEntries(database);
    }),
    scope === 'cache' && guardStorage('deleteCachedFiles', services.fileStore.deleteCachedFiles),
    scope === 'everything' && guardStorage('deleteAllFiles', services.fileStore.deleteAllFiles),
  ]);
}

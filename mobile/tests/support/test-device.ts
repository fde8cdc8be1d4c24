import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import initSqlJs from 'sql.js';

import { createSqlJsDatabase } from '../../../dev/stand-ins/sql-js-database';

function createFileStore({ storedFiles, cachedFiles }, fetch) {
  return {
    storeFile: async (uri, fileName) => void storedFiles.set(fileName, cachedFiles.get(uri)),
    hasStoredFile: async (fileName) => storedFiles.has(fileName),
    deleteStoredFile: async (fileName) => void storedFiles.delete(fileName),
    uploadStoredFile: async ({ fileName, url, headers, fields, signal, onProgress }) => {
      const parts = [
        ...Object.entries(fields).map(([name, value]) => [`name="${name}"`, value]),
        [`name="file"; filename="${fileName}"`, storedFiles.get(fileName)],
      ].map(
        ([names, value]) =>
          `--part\r\nContent-Disposition: form-data; ${names}\r\n\r\n${value}\r\n`,
      );
      onProgress(0.5);
      const response = await fetch(
        new Request(url, {
          method: 'POST',
          headers: { ...headers, 'Content-Type': 'multipart/form-data; boundary=part' },
          body: `${parts.join('')}--part--\r\n`,
          signal,
        }),
      );
      return { status: response.status, body: await response.text() };
    },
    cacheFile: async ({ fileName, bytes }) => {
      cachedFiles.set(`cache/${fileName}`, bytes);
      return `cache/${fileName}`;
    },
    deleteCachedFiles: async () => cachedFiles.clear(),
    deleteAllFiles: async () => [storedFiles, cachedFiles].forEach((files) => files.clear()),
  };
}

/**
 * Returns DeviceServices on real SQL, with the state behind them, which outlives a relaunch.
 * `events` takes `connectivity`, `foreground` and `notificationTap`. It also runs outside Jest.
 */
export async function createTestDevice(apiUrl, fetch) {
  const { Database } = await initSqlJs();
  const device = {
    database: createSqlJsDatabase(new Database()),
    secureItems: new Map(),
    storedFiles: new Map(),
    cachedFiles: new Map(),
    notificationById: new Map(),
    events: new EventEmitter().setMaxListeners(0),
  };
  const buildSubscriber = (eventName) => (listener) => {
    device.events.on(eventName, listener);
    return () => void device.events.off(eventName, listener);
  };
  const services = {
    apiUrl,
    fetch,
    generateUuid: randomUUID,
    openDatabase: async () => device.database,
    deleteDatabase: async () => void (device.database = createSqlJsDatabase(new Database())),
    secureStorage: {
      getItem: async (key) => device.secureItems.get(key) ?? null,
      setItem: async (key, value) => void device.secureItems.set(key, value),
      deleteItem: async (key) => void device.secureItems.delete(key),
    },
    lifecycle: {
      subscribeToConnectivity: buildSubscriber('connectivity'),
      subscribeToForeground: buildSubscriber('foreground'),
    },
    notifications: {
      getPermissionStatus: async () => 'granted',
      scheduleNotification: async (notification) =>
        void device.notificationById.set(notification.id, notification),
      cancelNotification: async (id) => void device.notificationById.delete(id),
      cancelAllNotifications: async () => device.notificationById.clear(),
      subscribeToTaps: buildSubscriber('notificationTap'),
    },
    fileStore: createFileStore(device, fetch),
    requestConfirmation: async () => true,
    setNativeColorScheme: () => undefined,
    DateTimeInput: () => null,
  };
  return Object.assign(device, { services });
}

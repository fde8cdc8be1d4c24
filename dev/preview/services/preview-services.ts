import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';

import type { DeviceServices, FileSource, PickResult, Unsubscribe } from '@/device/device-services';

import { deleteDatabase, openDatabase } from './database';
import { DateTimeInput } from './date-time-input';
import { showDialog, showMessage } from './dialog';
import { fileStore } from './file-store';
import { notifications } from './notifications';

function subscribeToEvents(eventNames: readonly string[], listener: () => void): Unsubscribe {
  eventNames.forEach((name) => window.addEventListener(name, listener));
  return () => eventNames.forEach((name) => window.removeEventListener(name, listener));
}

/** The camera is always denied, so that the preview can show that state. */
async function pickFile(source: FileSource): Promise<PickResult> {
  if (source === 'camera') return { status: 'denied' };
  const { assets } = await getDocumentAsync({
    type: source === 'library' ? 'image/*' : '*/*',
    base64: false,
  });
  return assets?.[0] ? { status: 'picked', uri: assets[0].uri } : { status: 'cancelled' };
}

export const previewServices: DeviceServices = {
  // End-to-end tests set `api-url` to reach a server of their own.
  apiUrl: localStorage.getItem('api-url') ?? `http://${location.hostname}:8000`,
  fetch: (request) => fetch(request),
  generateUuid: randomUUID,
  openDatabase,
  deleteDatabase,
  secureStorage: {
    getItem: (key) => Promise.resolve(localStorage.getItem(key)),
    setItem: (key, value) => Promise.resolve().then(() => localStorage.setItem(key, value)),
    deleteItem: (key) => Promise.resolve().then(() => localStorage.removeItem(key)),
  },
  lifecycle: {
    subscribeToConnectivity: (listener) =>
      subscribeToEvents(['online', 'offline'], () => listener(navigator.onLine)),
    subscribeToForeground: (listener) =>
      subscribeToEvents(['visibilitychange'], () => listener(!document.hidden)),
  },
  notifications,
  fileStore,
  sharing: {
    shareText: (text) => showMessage('Share', text),
    shareCsvFile: ({ fileName, content }) => {
      const href = URL.createObjectURL(new Blob(['\ufeff', content], { type: 'text/csv' }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      return Promise.resolve();
    },
  },
  pickFile,
  requestConfirmation: async ({ title, message, confirmLabel, cancelLabel }) =>
    (await showDialog(title, message, [confirmLabel, cancelLabel])) === 0,
  addCalendarEvent: ({ title, location, startDate }) =>
    showMessage('Calendar', [title, startDate.toLocaleString(), location].join('\n')),
  callPhoneNumber: (phoneNumber) => showMessage('Phone call', phoneNumber),
  openSystemSettings: () =>
    showMessage('System settings', 'A phone opens the settings of Ruckcall here.'),
  setNativeColorScheme: (colorScheme) => {
    document.body.style.colorScheme = colorScheme === 'unspecified' ? 'light dark' : colorScheme;
  },
  DateTimeInput,
};

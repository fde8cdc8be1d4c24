import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { Appearance } from 'react-native';

import { getApiUrl } from './api-url';
import { addCalendarEvent } from './calendar';
import { requestConfirmation } from './confirmation';
import { deleteDatabase, openDatabase } from './database';
import { DateTimeInput } from './date-time-input';
import type { DeviceServices } from './device-services';
import { pickFile } from './file-picker';
import { fileStore } from './file-store';
import { createLifecycle } from './lifecycle';
import { createNotifications } from './notifications';
import { callPhoneNumber } from './phone-call';
import { secureStorage } from './secure-storage';
import { sharing } from './sharing';

/** Call once per process: it also sets the global NetInfo and notification configuration. */
export function createDeviceServices(): DeviceServices {
  return {
    apiUrl: getApiUrl(),
    fetch: (request) => fetch(request),
    generateUuid: randomUUID,
    openDatabase,
    deleteDatabase,
    secureStorage,
    lifecycle: createLifecycle(),
    notifications: createNotifications(),
    fileStore,
    sharing,
    pickFile,
    requestConfirmation,
    addCalendarEvent,
    callPhoneNumber,
    openSystemSettings: openSettings,
    setNativeColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
    DateTimeInput,
  };
}

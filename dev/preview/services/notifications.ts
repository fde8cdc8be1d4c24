import type { Notifications, NotificationTarget } from '@/device/device-services';

import { showDialog } from './dialog';

const PERMISSION_KEY = 'notification-permission';

const timeoutById = new Map<string, number>();
const tapListeners = new Set<(target: NotificationTarget) => void>();

function isPermitted(): boolean {
  return localStorage.getItem(PERMISSION_KEY) === 'granted';
}

/** Shows each notification as a dialog. */
export const notifications: Notifications = {
  getPermissionStatus: () => Promise.resolve(isPermitted() ? 'granted' : 'undetermined'),
  requestPermission: () => {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return Promise.resolve('granted');
  },
  scheduleNotification: async ({ id, title, body, target, date }) => {
    async function presentNotification(): Promise<void> {
      if ((await showDialog(title, body, ['Open', 'Dismiss'])) === 0)
        tapListeners.forEach((listener) => listener(target));
    }
    await notifications.cancelNotification(id);
    if (isPermitted())
      timeoutById.set(
        id,
        window.setTimeout(() => void presentNotification(), date ? date.getTime() - Date.now() : 0),
      );
  },
  cancelNotification: (id) => {
    clearTimeout(timeoutById.get(id));
    return Promise.resolve();
  },
  cancelAllNotifications: async () => {
    await Promise.all([...timeoutById.keys()].map(notifications.cancelNotification));
  },
  subscribeToTaps: (listener) => {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

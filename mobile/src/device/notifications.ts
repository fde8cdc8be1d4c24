import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, Notifications, PermissionStatus } from './device-services';
import { subscribeToTaps } from './notification-taps';
import { createSerialQueue } from './serial-queue';

const CHANNEL_ID = 'training';

// iOS truncates a trigger date to whole seconds and throws unless the result is in the future.
const MIN_TRIGGER_DELAY_MS = 2000;

export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  // Scheduling takes several native calls, so a later cancellation could otherwise finish first.
  const enqueueTask = createSerialQueue();

  return {
    getPermissionStatus,
    requestPermission,
    scheduleNotification: (notification) => enqueueTask(() => scheduleNotification(notification)),
    cancelNotification: (id) =>
      enqueueTask(() => ExpoNotifications.cancelScheduledNotificationAsync(id)),
    cancelAllNotifications: () => enqueueTask(cancelAllNotifications),
    subscribeToTaps,
  };
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  // `status` is unusable: Android 13 and later report `denied` before the first request.
  const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(channelName: string): Promise<PermissionStatus> {
  // Android shows the permission prompt only once a channel exists.
  await upsertChannel(channelName);
  const { granted } = await ExpoNotifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return granted ? 'granted' : 'denied';
}

async function upsertChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: ExpoNotifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, channelName, target, date } = notification;
  if ((await getPermissionStatus()) !== 'granted') return;

  await upsertChannel(channelName);
  // On Android, an immediate notification does not replace a pending one with the same id.
  await ExpoNotifications.cancelScheduledNotificationAsync(id);
  if (date !== null && date.getTime() <= Date.now()) return;

  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { ...target } },
    trigger: buildTrigger(date),
  });
}

function buildTrigger(date: Date | null): ExpoNotifications.NotificationTriggerInput {
  if (date === null) return { channelId: CHANNEL_ID };
  return {
    type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
    date: Math.max(date.getTime(), Date.now() + MIN_TRIGGER_DELAY_MS),
    channelId: CHANNEL_ID,
  };
}

async function cancelAllNotifications(): Promise<void> {
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  await ExpoNotifications.dismissAllNotificationsAsync();
}

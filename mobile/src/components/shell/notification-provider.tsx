import { useRouter } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useBlockAlarm } from '@/hooks/use-block-alarm';
import { useDeviceServices } from '@/hooks/use-device-services';
import {
  NotificationPermissionContext,
  usePermissionState,
} from '@/hooks/use-notification-permission';

/** Schedules the block alarm, opens a tapped notification's session and shares the permission. */
export function NotificationProvider({ children }: { children: ReactNode }): ReactNode {
  const router = useRouter();
  const { notifications } = useDeviceServices();
  const permission = usePermissionState();
  useBlockAlarm(permission.status === 'granted');

  useEffect(
    () =>
      notifications.subscribeToTaps(({ sessionId, tab }) =>
        router.navigate({ pathname: '/sessions/[sessionId]', params: { sessionId, tab } }),
      ),
    [notifications, router],
  );

  return (
    <NotificationPermissionContext value={permission}>{children}</NotificationPermissionContext>
  );
}

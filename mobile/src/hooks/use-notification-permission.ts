import { createContext, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PermissionStatus } from '@/device/device-services';
import { runBestEffort } from '@/sync/retry';

import { useDeviceServices } from './use-device-services';

interface NotificationPermission {
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  /** Shows the system prompt, or opens the system settings after a refusal. */
  requestPermission: () => Promise<void>;
}

export const NotificationPermissionContext = createContext<NotificationPermission>({
  status: null,
  requestPermission: () => Promise.resolve(),
});

export function useNotificationPermission(): NotificationPermission {
  return use(NotificationPermissionContext);
}

/** Returns the value of NotificationPermissionContext. It never prompts by itself. */
export function usePermissionState(): NotificationPermission {
  const { t } = useTranslation();
  const { notifications, lifecycle, openSystemSettings } = useDeviceServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const refreshStatus = (): void =>
      runBestEffort(notifications.getPermissionStatus().then(setStatus));
    refreshStatus();
    return lifecycle.subscribeToForeground(refreshStatus);
  }, [notifications, lifecycle]);

  async function requestPermission(): Promise<void> {
    if (status === 'denied') await openSystemSettings();
    else setStatus(await notifications.requestPermission(t('sessions.notification.channel')));
  }

  return { status, requestPermission };
}

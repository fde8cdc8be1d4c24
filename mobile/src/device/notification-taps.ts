import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';

import type { NotificationTarget, Unsubscribe } from './device-services';

export function subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe {
  let lastDeliveryKey: string | null = null;

  function handleResponse({ notification }: NotificationResponse): void {
    // The native module would otherwise return this response to the next subscriber.
    clearLastNotificationResponse();

    // The launch tap can arrive both as the stored response and as an event.
    const deliveryKey = `${notification.request.identifier}:${notification.date}`;
    if (deliveryKey === lastDeliveryKey) return;
    lastDeliveryKey = deliveryKey;

    const target = parseTarget(notification.request.content.data);
    if (target) listener(target);
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

function parseTarget(data: Record<string, unknown> | undefined): NotificationTarget | null {
  const { sessionId, tab } = data ?? {};
  const isTarget = typeof sessionId === 'string' && (tab === 'responses' || tab === 'live');
  return isTarget ? { sessionId, tab } : null;
}

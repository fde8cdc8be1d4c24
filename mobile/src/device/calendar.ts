// The main entry's `addEventWithForm` needs a calendar object, and therefore calendar permission.
// Only this entry opens the system dialog without one.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarEvent } from './device-services';
import { waitForNativeDismissal } from './native-dismissal';

const LAST_IOS_VERSION_REQUIRING_PERMISSION = 16;

export async function addCalendarEvent(event: CalendarEvent): Promise<void> {
  if (isPermissionRequired()) {
    const permission = await requestCalendarPermissionsAsync();
    if (!permission.granted) throw new Error('Calendar permission was denied.');
  }
  await createEventInCalendarAsync(event);
  await waitForNativeDismissal();
}

function isPermissionRequired(): boolean {
  return (
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) <= LAST_IOS_VERSION_REQUIRING_PERMISSION
  );
}

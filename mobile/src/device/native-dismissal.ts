import { Platform } from 'react-native';

const IOS_DISMISSAL_DURATION_MS = 700;

/**
 * Some iOS dialogs report their result before their closing animation ends. A sheet that closes
 * during that animation would stay on screen, because UIKit ignores a second dismissal.
 */
export async function waitForNativeDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

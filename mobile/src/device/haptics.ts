import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Does nothing on a phone without a haptic motor. */
export function playLightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

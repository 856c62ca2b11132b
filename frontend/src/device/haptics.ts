import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function giveTapFeedback(): void {
  // A phone with no vibration motor refuses, and the tap has worked all the same.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

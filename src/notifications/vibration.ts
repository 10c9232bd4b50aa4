import { noop } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Vibration } from 'react-native';

/** Vibrates for `durationMs` in every `intervalMs`. Returns a function that stops it. */
export function startVibration(durationMs: number, intervalMs: number) {
  // The pattern repeats natively, because Android suspends JavaScript timers in the background.
  Vibration.vibrate([intervalMs - durationMs, durationMs], true);
  return () => Vibration.cancel();
}

export const pulse = () => void impactAsync(ImpactFeedbackStyle.Heavy).catch(noop);

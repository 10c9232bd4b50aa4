import { Vibration } from 'react-native';

function vibrateOnce(milliseconds: number) {
  // A browser refuses, and logs an error, until the page has been touched.
  if (navigator.userActivation?.hasBeenActive) Vibration.vibrate(milliseconds);
}

export function startVibration(durationMs: number, intervalMs: number) {
  vibrateOnce(durationMs);
  const timer = setInterval(() => vibrateOnce(durationMs), intervalMs);
  return () => clearInterval(timer);
}

export const pulse = () => vibrateOnce(60);

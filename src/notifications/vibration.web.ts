import { Vibration } from 'react-native';

export function buzz(milliseconds: number) {
  // A browser refuses, and logs an error, until the page has been touched.
  if (navigator.userActivation?.hasBeenActive) Vibration.vibrate(milliseconds);
}

export const pulse = () => buzz(60);

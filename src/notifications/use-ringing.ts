import { useEffect } from 'react';
import { soundSiren } from './siren';
import { startVibration } from './vibration';

const VIBRATION_DURATION_MS = 700;
const VIBRATION_INTERVAL_MS = 1200;

/** Sounds the alarm and shakes the phone for as long as `isRinging` holds. */
export function useRinging(isRinging = true) {
  useEffect(() => {
    if (!isRinging) return;
    const stopVibration = startVibration(VIBRATION_DURATION_MS, VIBRATION_INTERVAL_MS);
    const stopSiren = soundSiren();
    return () => {
      stopVibration();
      stopSiren();
    };
  }, [isRinging]);
}

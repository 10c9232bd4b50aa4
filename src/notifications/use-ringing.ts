import { useEffect } from 'react';
import { soundSiren } from './siren';
import { buzz } from './vibration';

const BUZZ = 700;
const BUZZ_EVERY = 1200;

/** Sounds the alarm and shakes the phone for as long as `isRinging` holds. */
export function useRinging(isRinging = true) {
  useEffect(() => {
    if (!isRinging) return;
    buzz(BUZZ);
    const shaking = setInterval(() => buzz(BUZZ), BUZZ_EVERY);
    const stopSiren = soundSiren();
    return () => {
      clearInterval(shaking);
      stopSiren();
    };
  }, [isRinging]);
}

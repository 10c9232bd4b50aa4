import { useEffect, useState } from 'react';

/** Often enough for a ring to move smoothly. */
const EVERY_FEW_FRAMES = 50;

/** The milliseconds until a moment of the phone's clock. */
export function useTimeLeft(deadline: number, interval = EVERY_FEW_FRAMES): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), interval);
    return () => clearInterval(timer);
  }, [interval]);
  return Math.max(deadline - now, 0);
}

import { tapRate, withTap } from '@dilasa/core/training';
import { useState } from 'react';

/** Measures taps a minute. The last rate stays after the tapping ends, so that it can be read. */
export function useTapRate() {
  const [taps, setTaps] = useState<number[]>([]);

  function tap() {
    const time = performance.now();
    setTaps((earlier) => withTap(earlier, time));
  }

  return { rate: tapRate(taps), tap };
}

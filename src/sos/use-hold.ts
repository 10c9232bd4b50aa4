import { SOS_TIMING } from '@dilasa/core/incidents';
import { SECOND } from '@dilasa/core/time';
import { useEffect, useEffectEvent, useState } from 'react';
import { pulse } from '@/notifications/vibration';

/**
 * A three-second hold, with a pulse for each second. While one is under way, `endsAt` is its end by
 * the phone's clock.
 */
export function useHold(onHeld: () => void) {
  const [state, setState] = useState<'idle' | 'cut short' | { endsAt: number }>('idle');
  const endsAt = typeof state === 'object' ? state.endsAt : null;
  const reset = () => setState('idle');

  function complete() {
    reset();
    onHeld();
  }
  const onTimeUp = useEffectEvent(complete);

  useEffect(() => {
    if (endsAt === null) return;
    pulse();
    const beat = setInterval(pulse, SECOND);
    const end = setTimeout(() => onTimeUp(), endsAt - Date.now());
    return () => {
      clearInterval(beat);
      clearTimeout(end);
    };
  }, [endsAt]);

  return {
    endsAt,
    wasCutShort: state === 'cut short',
    press: () => setState({ endsAt: Date.now() + SOS_TIMING.hold }),
    release: () => setState((now) => (typeof now === 'object' ? 'cut short' : now)),
    complete,
    reset,
  };
}

export type Hold = ReturnType<typeof useHold>;

import { BEAT_INTERVAL } from '@dilasa/core/training';

/**
 * Calls `onBeat` at the CPR rate until the returned function is called. Each beat is timed from the
 * start, so that late timers never add up. `soundPosition` is how many milliseconds the looped
 * sound has played: while that advances, the beat keeps in step with what is heard.
 */
export function startMetronome(onBeat: () => void, soundPosition: () => number) {
  let origin = performance.now();
  let lastPosition = soundPosition();
  let timer: ReturnType<typeof setTimeout>;

  function beat() {
    const now = performance.now();
    const position = soundPosition();
    if (position !== lastPosition) origin = now - position;
    lastPosition = position;

    const nextBeat = Math.round((now - origin) / BEAT_INTERVAL) + 1;
    timer = setTimeout(beat, origin + nextBeat * BEAT_INTERVAL - now);
    onBeat();
  }

  beat();
  return () => clearTimeout(timer);
}

import { useEffect, useEffectEvent, useRef } from 'react';

/** Passes on the latest value once in an interval, on `flush`, and when the component goes. */
export function useThrottled<Value>(interval: number, onValue: (value: Value) => void) {
  const waiting = useRef<{ value: Value; timer: ReturnType<typeof setTimeout> }>(undefined);

  function flush() {
    const due = waiting.current;
    if (!due) return;
    waiting.current = undefined;
    clearTimeout(due.timer);
    onValue(due.value);
  }

  function offer(value: Value) {
    waiting.current = { value, timer: waiting.current?.timer ?? setTimeout(flush, interval) };
  }

  const onLeave = useEffectEvent(flush);
  useEffect(() => () => onLeave(), []);

  return { offer, flush };
}

import { useState } from 'react';

const waitForNextFrame = () =>
  new Promise<void>((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));

/**
 * For a change that is slow to apply. `update` paints `nextValue` first and calls `apply` a frame
 * later. `value` is shown again once the latest `apply` has settled.
 */
export function useOptimisticValue<Value>(value: Value) {
  const [pendingChange, setPendingChange] = useState<{ nextValue: Value }>();

  async function update(nextValue: Value, apply: () => unknown) {
    const change = { nextValue };
    setPendingChange(change);
    try {
      await waitForNextFrame();
      await apply();
    } finally {
      setPendingChange((latest) => (latest === change ? undefined : latest));
    }
  }

  return [pendingChange ? pendingChange.nextValue : value, update] as const;
}

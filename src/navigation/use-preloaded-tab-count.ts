import { useQueryClient, type Query } from '@tanstack/react-query';
import { startTransition, useEffect, useState } from 'react';

/** Longer than a screen's entry animation. */
const PRELOAD_INTERVAL_MS = 300;

const hasNoData = (query: Query) => query.state.data === undefined;

/**
 * How many tabs to keep mounted. The count grows to `maxCount` one at a time, in interruptible
 * renders, and pauses while a screen is waiting for its first data.
 */
export function usePreloadedTabCount(maxCount: number) {
  const queryClient = useQueryClient();
  const [count, setCount] = useState(0);

  useEffect(() => {
    if (count >= maxCount) return;
    const timer = setInterval(() => {
      if (queryClient.isFetching({ predicate: hasNoData }) > 0) return;
      clearInterval(timer);
      startTransition(() => setCount(count + 1));
    }, PRELOAD_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [count, maxCount, queryClient]);

  return count;
}

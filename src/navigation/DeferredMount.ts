import { useDeferredValue, type PropsWithChildren } from 'react';

/** Mounts `children` in a background render, so the tab bar responds without waiting for them. */
export function DeferredMount({ children }: PropsWithChildren) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}

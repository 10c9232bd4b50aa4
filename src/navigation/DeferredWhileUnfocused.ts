import { useIsFocused } from 'expo-router';
import { useDeferredValue, type PropsWithChildren } from 'react';

/** Updates `children` in a background render while another screen has the focus. */
export function DeferredWhileUnfocused({ children }: PropsWithChildren) {
  const deferredChildren = useDeferredValue(children);
  return useIsFocused() ? children : deferredChildren;
}

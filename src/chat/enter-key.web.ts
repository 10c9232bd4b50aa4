import type { KeyboardEvent } from 'react';

/** Enter submits, except with Shift or while an input method is composing a word. */
export const submitOnEnter = (onSubmit: () => void) => (event: KeyboardEvent) => {
  if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
  event.preventDefault();
  onSubmit();
};

import type { KeyboardEvent, MouseEvent, TouchEvent } from 'react';
import type { Hold } from './use-hold';

const isPressKey = ({ key }: KeyboardEvent) => key === ' ' || key === 'Enter';

/** Space or Enter is held as a thumb is. A screen reader clicks with no pointer, and needs no hold. */
export const holdEquivalents = ({ press, release, complete }: Hold) => ({
  onKeyDown(event: KeyboardEvent) {
    if (!isPressKey(event)) return;
    event.preventDefault();
    if (!event.repeat) press();
  },
  onKeyUp(event: KeyboardEvent) {
    if (!isPressKey(event)) return;
    event.preventDefault();
    release();
  },
  onBlur: release,
  // The click that follows a touch would land on whichever button has opened under the thumb.
  onTouchEnd: (event: TouchEvent) => event.cancelable && event.preventDefault(),
  onClick(event: MouseEvent) {
    if (event.detail === 0) complete();
  },
});

import { useRef, type PointerEvent, type ReactNode } from 'react';
import type { Hold } from './use-hold';

/**
 * Drives `hold` from pointer events, since Gesture Handler would add 1 MB to the web bundle. The
 * pointer is captured, so the hold continues when it drifts off the button.
 */
export function HoldDetector({ hold, children }: { hold: Hold; children: ReactNode }) {
  const activePointerId = useRef<number>(null);

  function startHold(event: PointerEvent) {
    if (event.button !== 0 || hold.endsAt !== null) return;
    activePointerId.current = event.pointerId;
    event.currentTarget.setPointerCapture(event.pointerId);
    hold.press();
  }

  function endHold(event: PointerEvent) {
    if (event.pointerId === activePointerId.current) hold.release();
  }

  return (
    <div
      className="touch-none select-none"
      onPointerDown={startHold}
      onPointerUp={endHold}
      onPointerCancel={endHold}
      // A long touch would otherwise open the context menu, which cancels the pointer.
      onContextMenu={(event) => event.preventDefault()}
    >
      {children}
    </div>
  );
}

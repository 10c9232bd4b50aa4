import type { AskToLeave } from './browser-exits';

// The Navigation API, which TypeScript does not describe yet and older browsers lack.
interface NavigateEvent extends Event {
  navigationType: string;
  destination: { key: string };
}
declare const window: Window & {
  navigation?: {
    addEventListener(
      type: 'navigate',
      listener: (event: NavigateEvent) => void,
      options: AddEventListenerOptions,
    ): void;
    traverseTo(key: string): unknown;
  };
};

/**
 * Guards the ways out that the navigator cannot stop: the browser's Back, a reload and closing the
 * tab. Returns a function that stops guarding.
 */
export function guardBrowserExits(ask: AskToLeave) {
  const guard = new AbortController();
  const { signal } = guard;

  function onNavigate(event: NavigateEvent) {
    if (event.navigationType !== 'traverse' || !event.cancelable) return;
    event.preventDefault();
    ask({
      leave() {
        guard.abort();
        window.navigation?.traverseTo(event.destination.key);
      },
    });
  }

  window.navigation?.addEventListener('navigate', onNavigate, { signal });
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  return () => guard.abort();
}

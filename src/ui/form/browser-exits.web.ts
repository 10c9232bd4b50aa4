import type { AskToLeave } from './browser-exits';

// The Navigation API, which TypeScript does not describe yet and older browsers lack.
interface NavigateEvent extends Event {
  navigationType: string;
  destination: { key: string; url: string };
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
  let isDialling = false;

  function onNavigate(event: NavigateEvent) {
    isDialling = event.destination.url.startsWith('tel:');
    if (event.navigationType !== 'traverse' || !event.cancelable) return;
    event.preventDefault();
    ask({
      leave() {
        guard.abort();
        window.navigation?.traverseTo(event.destination.key);
      },
    });
  }

  // A `tel:` link fires this too, though the page stays.
  function onBeforeUnload(event: BeforeUnloadEvent) {
    if (!isDialling) event.preventDefault();
    isDialling = false;
  }

  window.navigation?.addEventListener('navigate', onNavigate, { signal });
  window.addEventListener('beforeunload', onBeforeUnload, { signal });
  return () => guard.abort();
}

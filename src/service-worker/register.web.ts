import { SECOND } from '@dilasa/core/time';

/** Keeps the installation from competing with the first screen for CPU and bandwidth. */
const REGISTRATION_DELAY = 3 * SECOND;

async function installWorker() {
  await navigator.serviceWorker.register('/service-worker.js');
  const { active } = await navigator.serviceWorker.ready;
  // Files loaded before the worker took control. Workbox ignores any URL that matches no route.
  const urlsToCache = performance.getEntriesByType('resource').map(({ name }) => name);
  active?.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } });
}

/** Browsers offer service workers only over HTTPS and on localhost. */
export function registerServiceWorker() {
  setTimeout(() => {
    installWorker().catch((error: unknown) => {
      console.warn('Service worker registration failed; offline start is unavailable', error);
    });
  }, REGISTRATION_DELAY);
}

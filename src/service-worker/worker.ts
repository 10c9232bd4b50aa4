// The service worker, which lets the web app start with no network. It has no route for the API,
// the socket or lesson media, so their responses are never stored.
import { clientsClaim } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkOnly } from 'workbox-strategies';
import { handleNotificationClicks } from './notification-click';

/** index.html and the files that it references. Defined by tools/build-service-worker.ts. */
declare const STARTUP_FILES: PrecacheEntry[];
declare const self: { skipWaiting(): Promise<void> };

const NAVIGATION_TIMEOUT_SECONDS = 3;
const MAX_CACHED_ASSETS = 80;
const HASHED_ASSET_PATH = /^\/(_expo\/static|assets)\//;

/** A proxy answers 5xx while the server is down, which must also open the stored app. */
async function rejectServerError({ response }: { response: Response }) {
  if (response.status >= 500) throw new Error(`Navigation failed with status ${response.status}`);
  return response;
}

// The network comes first, so a new release applies at the next page load.
const navigationStrategy = new NetworkOnly({
  networkTimeoutSeconds: NAVIGATION_TIMEOUT_SECONDS,
  plugins: [
    { fetchDidSucceed: rejectServerError },
    new PrecacheFallbackPlugin({ fallbackURL: '/index.html' }),
  ],
});
registerRoute(new NavigationRoute(navigationStrategy, { denylist: [/^\/api\//] }));

precacheAndRoute(STARTUP_FILES);

// Fonts, sounds, pictures and lazy chunks are stored once the app has requested them.
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && HASHED_ASSET_PATH.test(url.pathname),
  new CacheFirst({
    cacheName: 'assets',
    plugins: [new ExpirationPlugin({ maxEntries: MAX_CACHED_ASSETS })],
  }),
);

handleNotificationClicks();
void self.skipWaiting();
clientsClaim();

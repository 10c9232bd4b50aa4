import { setTimeout as pause } from 'node:timers/promises';

const POLL_EVERY = 250;

async function whenServed(url: URL) {
  for (;;) {
    const response = await fetch(url);
    const body = await response.text();
    if (response.status !== 503) return body;
    await pause(POLL_EVERY);
  }
}

async function whenBundled(address: string) {
  const page = await whenServed(new URL(address));
  const bundle = /<script src="([^"]+)"/.exec(page)?.[1];
  if (bundle) await whenServed(new URL(bundle, address));
}

/** Resolves once the address opens at once: the database is seeded and the app is bundled. */
export const whenReady = (address: string) =>
  Promise.all([whenServed(new URL('/api/health', address)), whenBundled(address)]);

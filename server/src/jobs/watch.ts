import type { Services } from '../services';
import { startPolling } from './polling';
import { WATCHES } from './schedule';

const POLL_INTERVAL_MS = 250;

/**
 * A job whose worker was killed stays locked for hours, so no emergency waits on one. Its deadlines
 * stand in its rows, and every server polls them. Returns the function that stops the polling.
 */
export function startWatching(services: Services) {
  const stopFunctions = WATCHES.map((watch) =>
    startPolling(() => watch(services), POLL_INTERVAL_MS, services.log),
  );
  return () => Promise.all(stopFunctions.map((stop) => stop()));
}

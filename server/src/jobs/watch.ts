import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../services';
import { WATCHES } from './schedule';
import type { Sweep } from './sweep';

const PAUSE_MS = 500;

/**
 * A job whose worker was killed stays locked for hours, so no emergency waits on one. Its deadlines
 * stand in its rows, and every server watches them. Answers with the way to stop.
 */
export function startWatching(services: Services): () => Promise<void> {
  let watching = true;

  async function keepRunning(sweep: Sweep) {
    while (watching) {
      await sweep(services).catch((err: unknown) => services.log.error({ err }, 'A watch failed'));
      await sleep(PAUSE_MS);
    }
  }

  const loops = WATCHES.map(keepRunning);
  return async () => {
    watching = false;
    await Promise.all(loops);
  };
}

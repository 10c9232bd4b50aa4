import { setTimeout as sleep } from 'node:timers/promises';
import type { Log } from '../log';

/** Calls `poll` repeatedly, pausing `intervalMs` between calls. Returns the function that stops it. */
export function startPolling(poll: () => Promise<void>, intervalMs: number, log: Log) {
  const controller = new AbortController();
  const { signal } = controller;

  async function runLoop() {
    while (!signal.aborted) {
      await poll().catch((err: unknown) => log.error({ err }, 'A poll failed'));
      // `sleep` rejects only when `signal` aborts.
      await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const loop = runLoop();
  return async () => {
    controller.abort();
    await loop;
  };
}

import { setTimeout as sleep } from 'node:timers/promises';
import type { Log } from '../log';

/** Calls `poll` repeatedly, pausing `intervalMs` between calls. Returns the function that stops it. */
export function startPolling(poll: () => Promise<void>, intervalMs: number, log: Log) {
  let isStopped = false;

  async function runLoop() {
    while (!isStopped) {
      await poll().catch((err: unknown) => log.error({ err }, 'A poll failed'));
      await sleep(intervalMs);
    }
  }

  const loop = runLoop();
  return async () => {
    isStopped = true;
    await loop;
  };
}

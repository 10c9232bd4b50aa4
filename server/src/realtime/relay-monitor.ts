import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@dilasa/core/time';
import type pg from 'pg';

const PROBE_INTERVAL_MS = 100;
const STARTUP_TIMEOUT = 30 * SECOND;

interface RelayCallbacks {
  /** Publishes any message through the adapter. */
  sendProbe(): void;
  onInterrupted(): void;
}

/**
 * Tracks the adapter's LISTEN connection in `pool`, whose state the adapter does not report.
 * PostgreSQL also delivers a NOTIFY to its sender, so a received probe proves that LISTEN is active.
 */
export function monitorRelay(pool: pg.Pool, { sendProbe, onInterrupted }: RelayCallbacks) {
  let listener: pg.PoolClient | null = null;
  const isListening = () => listener !== null;

  pool.on('connect', (client) => {
    client.once('notification', () => (listener = client));
    client.once('end', () => {
      if (client !== listener) return;
      listener = null;
      onInterrupted();
    });
  });
  const probeTimer = setInterval(() => {
    if (!isListening()) sendProbe();
  }, PROBE_INTERVAL_MS);

  async function waitUntilListening() {
    const timeout = AbortSignal.timeout(STARTUP_TIMEOUT);
    while (!isListening()) {
      if (timeout.aborted) throw new Error('No NOTIFY received: DATABASE_URL must support LISTEN');
      await sleep(PROBE_INTERVAL_MS);
    }
  }

  return { isListening, waitUntilListening, stop: () => clearInterval(probeTimer) };
}

export type RelayMonitor = ReturnType<typeof monitorRelay>;

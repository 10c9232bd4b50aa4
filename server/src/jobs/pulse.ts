import { SECOND } from '@dilasa/core/time';

const STALLED_AFTER = 30 * SECOND;

/** The job runner beats it at each poll, and the health check feels it. */
export function createPulse() {
  let lastBeatAt = performance.now();
  return {
    beat: () => {
      lastBeatAt = performance.now();
    },
    isAlive: () => performance.now() - lastBeatAt < STALLED_AFTER,
  };
}

export type Pulse = ReturnType<typeof createPulse>;

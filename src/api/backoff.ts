import { SECOND } from '@dilasa/core/time';

const FIRST_WAIT = SECOND;
const LONGEST_WAIT = 15 * SECOND;

/** How long to wait after this many failures in a row. Jitter keeps phones from returning as one. */
export function backoff(failures: number): number {
  const wait = Math.min(FIRST_WAIT * 2 ** (failures - 1), LONGEST_WAIT);
  return wait * (0.5 + Math.random() / 2);
}

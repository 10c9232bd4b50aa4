import { EventEmitter } from 'node:events';
import { SECOND } from '@dilasa/core/time';
import type { WorkerEvents } from 'graphile-worker';

const POLL_TIMEOUT = 30 * SECOND;

/** Tracks the job runner's `events`. It is healthy while it runs a job or has recently polled. */
export function createRunnerMonitor() {
  const events: WorkerEvents = new EventEmitter();
  let activeJobCount = 0;
  let lastActivityAt = performance.now();

  function recordJobEnd() {
    activeJobCount--;
    lastActivityAt = performance.now();
  }

  events.on('worker:getJob:empty', () => (lastActivityAt = performance.now()));
  events.on('job:start', () => activeJobCount++);
  events.on('job:complete', recordJobEnd).on('worker:fatalError', recordJobEnd);

  const isHealthy = () => activeJobCount > 0 || performance.now() - lastActivityAt < POLL_TIMEOUT;
  return { events, isHealthy };
}

export type RunnerMonitor = ReturnType<typeof createRunnerMonitor>;

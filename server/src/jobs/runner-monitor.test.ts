import { SECOND } from '@dilasa/core/time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRunnerMonitor } from './runner-monitor';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('a runner is unhealthy 30 seconds after its last poll', () => {
  const { events, isHealthy } = createRunnerMonitor();
  vi.advanceTimersByTime(20 * SECOND);
  events.emit('worker:getJob:empty');

  vi.advanceTimersByTime(29 * SECOND);
  expect(isHealthy()).toBe(true);
  vi.advanceTimersByTime(SECOND);
  expect(isHealthy()).toBe(false);
});

test('a runner is healthy without polling only while a job runs', () => {
  const { events, isHealthy } = createRunnerMonitor();
  events.emit('job:start');
  vi.advanceTimersByTime(90 * SECOND);
  expect(isHealthy()).toBe(true);

  events.emit('job:complete');
  vi.advanceTimersByTime(30 * SECOND);
  expect(isHealthy()).toBe(false);
});

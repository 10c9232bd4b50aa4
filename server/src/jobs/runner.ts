import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@dilasa/core/time';
import { Logger, parseCronItems, run, type TaskList } from 'graphile-worker';
import { openPool } from '../db/pool';
import type { Services } from '../services';
import type { Sweep } from './sweep';

// The runner keeps one connection for listening.
const POOL_SIZE = 3;
const CONCURRENCY = 3;
const POLL_INTERVAL = SECOND;

/** At most one run of a sweep waits, and the next minute is its retry. */
const sweepOptions = (name: string) => ({ jobKey: name, maxAttempts: 1 });

const cronItem = (name: string) => ({
  task: name,
  match: '* * * * *',
  options: sweepOptions(name),
});

/** Runs each sweep every minute, on one server. Returns the function that stops the runner. */
export async function startJobRunner(services: Services, sweeps: Record<string, Sweep>) {
  const { runnerMonitor, log, settings } = services;
  const pgPool = openPool(settings.databaseUrl, POOL_SIZE, log);
  // The runner's own messages quote the error's text, which can hold private values.
  const logger = new Logger(() => (level, _message, meta) => {
    if (level === 'error') log.error({ err: meta?.error }, 'A job failed');
  });

  const tasks = Object.entries(sweeps).map(([name, sweep]) => [name, () => sweep(services)]);
  const runner = await run({
    pgPool,
    logger,
    events: runnerMonitor.events,
    concurrency: CONCURRENCY,
    taskList: Object.fromEntries(tasks) as TaskList,
    parsedCronItems: parseCronItems(Object.keys(sweeps).map(cronItem)),
    pollInterval: POLL_INTERVAL,
    noHandleSignals: true,
  });

  // What fell due while no server ran does not wait for the next minute.
  for (const name of Object.keys(sweeps)) await runner.addJob(name, {}, sweepOptions(name));

  return async () => {
    await runner.stop();
    // `stop` does not await the queries that release jobs, and an ending pool serves no queued query.
    while (pgPool.waitingCount > 0) await sleep(10);
    await pgPool.end();
  };
}

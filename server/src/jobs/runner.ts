import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@dilasa/core/time';
import { Logger, parseCronItems, run, type TaskList } from 'graphile-worker';
import { bookAlertConsult, BOOKING_TASK, type ConsultCause } from '../appointments/after-alert';
import { openPool } from '../db/pool';
import type { Services } from '../services';
import type { Sweep } from './sweep';

// Each lane keeps one connection for listening.
const POOL_SIZE = 4;
const POLL_INTERVAL = SECOND;

/** At most one run of a sweep waits, and the next minute is its retry. */
const sweepOptions = (name: string) => ({ jobKey: name, maxAttempts: 1 });

const cronItem = (name: string) => ({
  task: name,
  match: '* * * * *',
  options: sweepOptions(name),
});

/** Answers with the way to stop. */
export async function startJobRunner(services: Services, sweeps: Record<string, Sweep>) {
  const { jobPulse, log, settings } = services;
  const pgPool = openPool(settings.databaseUrl, POOL_SIZE, log);
  // The runner's own messages quote the error's text, which can hold private values.
  const logger = new Logger(() => (level, _message, meta) => {
    if (level === 'error') log.error({ err: meta?.error }, 'A job failed');
  });

  /** A lane has its own workers, so that a long sweep delays no booking. */
  const startLane = (concurrency: number, taskList: TaskList, everyMinute: string[] = []) =>
    run({
      pgPool,
      logger,
      concurrency,
      taskList,
      parsedCronItems: parseCronItems(everyMinute.map(cronItem)),
      pollInterval: POLL_INTERVAL,
      noHandleSignals: true,
    });

  const bookingLane = await startLane(1, {
    [BOOKING_TASK]: (cause) => bookAlertConsult(services, cause as ConsultCause),
  });
  const sweepTasks = Object.entries(sweeps).map(([name, sweep]) => [name, () => sweep(services)]);
  const sweepLane = await startLane(3, Object.fromEntries(sweepTasks), Object.keys(sweeps));
  bookingLane.events.on('worker:getJob:empty', jobPulse.beat).on('job:start', jobPulse.beat);

  // What fell due while no server ran does not wait for the next minute.
  for (const name of Object.keys(sweeps)) await sweepLane.addJob(name, {}, sweepOptions(name));

  return async () => {
    await Promise.all([bookingLane.stop(), sweepLane.stop()]);
    // `stop` does not await the queries that release jobs, and an ending pool serves no queued query.
    while (pgPool.waitingCount > 0) await sleep(10);
    await pgPool.end();
  };
}

import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@dilasa/core/time';
import { Logger, parseCronItems, run, type Task, type TaskList } from 'graphile-worker';
import { bookAlertConsult } from '../appointments/after-alert';
import { openPool } from '../db/pool';
import { runSmsJob } from '../notifications/send-sms';
import type { Services } from '../services';
import type { JobPayloads } from './queue';
import type { Sweep } from './sweep';

// Each lane keeps one connection for listening.
const POOL_SIZE = 6;
const POLL_INTERVAL = SECOND;

const task = <Name extends keyof JobPayloads>(
  name: Name,
  perform: (payload: JobPayloads[Name]) => Promise<void>,
): Record<string, Task> => ({ [name]: (payload) => perform(payload as JobPayloads[Name]) });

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

  /** A lane has its own workers, so a hung gateway, a booking and a long sweep do not block each other. */
  const lane = (concurrency: number, taskList: TaskList, everyMinute: string[] = []) =>
    run({
      pgPool,
      logger,
      concurrency,
      taskList,
      parsedCronItems: parseCronItems(everyMinute.map(cronItem)),
      pollInterval: POLL_INTERVAL,
      noHandleSignals: true,
    });

  const sweepTasks = Object.entries(sweeps).map(([name, sweep]) => [name, () => sweep(services)]);
  const smsLane = await lane(
    10,
    task('send_sms', ({ id }) => runSmsJob(services, id)),
  );
  const lanes = [
    smsLane,
    await lane(
      1,
      task('book_alert_consult', (cause) => bookAlertConsult(services, cause)),
    ),
    await lane(3, Object.fromEntries(sweepTasks), Object.keys(sweeps)),
  ];
  smsLane.events.on('worker:getJob:empty', jobPulse.beat).on('job:start', jobPulse.beat);

  // What fell due while no server ran does not wait for the next minute.
  for (const name of Object.keys(sweeps)) await smsLane.addJob(name, {}, sweepOptions(name));

  return async () => {
    await Promise.all(lanes.map((runner) => runner.stop()));
    // `stop` does not await the queries that release jobs, and an ending pool serves no queued query.
    while (pgPool.waitingCount > 0) await sleep(10);
    await pgPool.end();
  };
}

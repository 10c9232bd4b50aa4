import { SECOND } from '@dilasa/core/time';
import { Logger, parseCronItems, run, type RunnerOptions, type Task } from 'graphile-worker';
import { bookAlertConsult } from '../appointments/after-alert';
import { openPool } from '../db/pool';
import { pushNotifications } from '../notifications/push';
import { runSmsJob } from '../notifications/send-sms';
import type { Services } from '../services';
import type { JobPayloads } from './queue';
import { SWEEPS } from './schedule';

const POOL_SIZE = 6;
const POLL_INTERVAL = SECOND;

const task = <Name extends keyof JobPayloads>(
  name: Name,
  perform: (payload: JobPayloads[Name]) => Promise<void>,
): Record<string, Task> => ({ [name]: (payload) => perform(payload as JobPayloads[Name]) });

/** Answers with the way to stop. */
export async function startJobRunner(services: Services): Promise<() => Promise<void>> {
  const { jobPulse, log, settings } = services;
  const pgPool = openPool(settings.databaseUrl, POOL_SIZE, log);
  const shared: RunnerOptions = {
    pgPool,
    pollInterval: POLL_INTERVAL,
    noHandleSignals: true,
    // The runner's own messages quote the error's text, which can hold private values.
    logger: new Logger(() => (level, _message, meta) => {
      if (level === 'error') log.error({ err: meta?.error }, 'A job failed');
    }),
  };

  const general = await run({
    ...shared,
    concurrency: 4,
    taskList: {
      ...task('push_notifications', ({ ids }) => pushNotifications(services, ids)),
      ...task('book_alert_consult', (cause) => bookAlertConsult(services, cause)),
      ...Object.fromEntries(SWEEPS.map(({ name, sweep }) => [name, () => sweep(services)])),
    },
    parsedCronItems: parseCronItems(SWEEPS.map(({ name, cron }) => ({ task: name, match: cron }))),
  });
  // Workers of its own, so that a gateway that hangs holds up nothing else.
  const sms = await run({
    ...shared,
    concurrency: 10,
    taskList: task('send_sms', ({ id }) => runSmsJob(services, id)),
    parsedCronItems: [],
  });

  general.events.on('worker:getJob:empty', jobPulse.beat).on('job:start', jobPulse.beat);

  return async () => {
    await Promise.all([general.stop(), sms.stop()]);
    await pgPool.end();
  };
}

import { setTimeout as sleep } from 'node:timers/promises';
import { WATCHES } from '@dilasa/server/jobs/schedule';
import { startServer, type ServerOptions } from '@dilasa/server/server';
import { environmentSchema, settingsFrom, type Settings } from '@dilasa/server/settings';
import { movableClock } from './clock';
import { createScratchDatabase } from './database';
import { smsInbox } from './sms-inbox';

export const testEnvironment = (databaseUrl: string) => ({
  DATABASE_URL: databaseUrl,
  AUTH_SECRET: 'a secret for tests alone',
  SMS_GATEWAY_URL: 'http://127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'error',
});

interface Options extends Pick<ServerOptions, 'extend'> {
  /** With a `databaseUrl` the server joins that database; otherwise it gets a scratch one. */
  settings?: Partial<Settings>;
  clock?: ReturnType<typeof movableClock>;
  sms?: ReturnType<typeof smsInbox>;
}

/** The real server on real PostgreSQL, with a clock that can be moved and an SMS inbox. */
export async function startTestServer(options: Options = {}) {
  const { settings, extend, clock = movableClock(), sms = smsInbox() } = options;
  const scratch = settings?.databaseUrl ? undefined : await createScratchDatabase();
  const databaseUrl = settings?.databaseUrl ?? scratch.url;
  const defaults = settingsFrom(environmentSchema.parse(testEnvironment(databaseUrl)));
  const server = await startServer({
    settings: { ...defaults, webRoot: null, ...settings },
    smsSender: sms,
    clock,
    // A test runs the sweep that it is about; the turn of a real minute must not.
    sweeps: {},
    extend,
  });

  const query = async (text: string, values?: unknown[]) =>
    (await server.services.database.pool.query(text, values)).rows;

  /** Waits until every notification so far has been pushed, and every SMS sent or deferred. */
  async function delivered() {
    const undelivered = `select from notifications
      where pushed_at is null or sms_due_at <= greatest(created_at, $1)
        or (sms_due_at is not null and sms_tries > 0)`;
    while ((await query(undelivered, [clock.now()])).length > 0) await sleep(10);
  }

  return {
    ...server,
    databaseUrl,
    clock,
    sms,
    query,
    delivered,
    /** Moves the clock on and does what has become due. Sessions stay in use meanwhile. */
    async pass(milliseconds: number) {
      clock.advance(milliseconds);
      await query('update sessions set last_used_at = $1', [clock.now()]);
      for (const watch of WATCHES) await watch(server.services);
    },
    /** The payloads that a person has been notified of, oldest first. */
    async notified({ id }: { id: string }) {
      const rows = await query(
        'select payload from notifications where user_id = $1 order by created_at',
        [id],
      );
      return rows.map(({ payload }) => payload);
    },
    async close() {
      await server.close();
      await scratch?.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

import { SECOND } from '@dilasa/core/time';
import pg from 'pg';
import type { Log } from '../log';

export function openPool(url: string, size: number, log: Log): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    // A server that vanishes in mid-transaction must not keep a patient's record locked.
    idle_in_transaction_session_timeout: 10 * SECOND,
  });
  // An unheard error from a cut connection would end the process. The pool opens another.
  const report = (err: Error) => log.warn({ err }, 'Lost a database connection');
  pool.on('error', report).on('connect', (client) => client.on('error', report));
  return pool;
}

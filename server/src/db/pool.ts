import { SECOND } from '@dilasa/core/time';
import pg from 'pg';
import type { Log } from '../log';

export function openPool(url: string, size: number, log: Log, overrides?: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: 10 * SECOND,
    // After a failover the old host sends no reset. These two detect its dead connections.
    query_timeout: 15 * SECOND,
    keepAliveInitialDelayMillis: 10 * SECOND,
    keepAlive: true,
    // A server that vanishes in mid-transaction must not keep a patient's record locked.
    idle_in_transaction_session_timeout: 10 * SECOND,
    ...overrides,
  });
  // An unheard error from a cut connection would end the process. The pool opens another.
  const report = (err: Error) => log.warn({ err }, 'Lost a database connection');
  pool.on('error', report).on('connect', (client) => client.on('error', report));
  return pool;
}

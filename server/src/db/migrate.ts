import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as runOurMigrations } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as runJobMigrations } from 'graphile-worker';
import type { Log } from '../log';
import { MIGRATIONS_FOLDER } from '../paths';
import { openPool } from './pool';

/** Brings the database up to date. Servers that start together take turns. */
export async function migrate(databaseUrl: string, log: Log): Promise<void> {
  // Building an index can take minutes, so migrations have no query timeout.
  const pool = openPool(databaseUrl, 2, log, { query_timeout: undefined });
  const lock = await pool.connect();
  try {
    await lock.query(`select pg_advisory_lock(hashtext('dilasa migrations'))`);
    await runJobMigrations({ pgPool: pool });
    await runOurMigrations(drizzle({ client: pool }), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    // Closing the connection frees its lock.
    lock.release(true);
    await pool.end();
  }
}

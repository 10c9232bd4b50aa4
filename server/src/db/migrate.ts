import { migrate as runOurMigrations } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as runJobMigrations } from 'graphile-worker';
import { MIGRATIONS_FOLDER } from '../paths';
import type { Database } from './database';

/** Brings the database up to date. Servers that start together take turns. */
export async function migrate({ db, pool }: Database): Promise<void> {
  const lock = await pool.connect();
  try {
    await lock.query(`select pg_advisory_lock(hashtext('dilasa migrations'))`);
    await runJobMigrations({ pgPool: pool });
    await runOurMigrations(db, { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    // Closing the connection frees its lock.
    lock.release(true);
  }
}

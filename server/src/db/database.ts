import { SECOND } from '@dilasa/core/time';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Log } from '../log';
import { openPool } from './pool';

export type Db = NodePgDatabase;

export interface Database {
  db: Db;
  pool: pg.Pool;
  transaction<T>(run: (db: Db) => Promise<T>): Promise<T>;
}

function oncePer<Key extends object, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new WeakMap<Key, Value>();
  return (key) => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

const dbOn = oncePer((client: pg.Pool | pg.PoolClient): Db =>
  drizzle({ client, casing: 'snake_case' }),
);

/** A query on a hot path: built and planned once for each connection, not once for each call. */
export const prepared = <Statement>(
  name: string,
  build: (db: Db) => { prepare(name: string): Statement },
) => oncePer((db: Db) => build(db).prepare(name));

export function openDatabase(url: string, poolSize: number, log: Log): Database {
  const pool = openPool(url, poolSize, log, {
    // Concurrent queries on one connection share a round trip, and still run in order.
    pipeline: true,
    // Under `query_timeout`, so that a write cannot commit after its caller has given up on it.
    statement_timeout: 14 * SECOND,
    // The default of 4 assumes a spinning disk, and makes one team's list scan whole tables.
    onConnect: (client) => client.query('set random_page_cost = 1.1'),
  });

  // Drizzle's own transactions make a new session each time, which would defeat `prepared`.
  async function transaction<T>(run: (db: Db) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    let isBroken = false;
    try {
      const [, result] = await Promise.all([client.query('begin'), run(dbOn(client))]);
      await client.query('commit');
      return result;
    } catch (error) {
      // A connection that cannot roll back may still be in its transaction, and must not be reused.
      await client.query('rollback').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  return { db: dbOn(pool), pool, transaction };
}

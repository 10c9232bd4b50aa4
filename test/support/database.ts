import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432';

const urlOf = (name: string) => Object.assign(new URL(SERVER_URL), { pathname: `/${name}` }).href;

async function runOn(database: string, statement: string) {
  const client = new pg.Client(urlOf(database));
  await client.connect().catch((cause) => {
    throw new Error('PostgreSQL cannot be reached. Start it, or set DATABASE_URL.', { cause });
  });
  const { rows } = await client.query(statement).finally(() => client.end());
  return rows;
}

export async function createScratchDatabase() {
  const name = `dilasa_test_${randomBytes(6).toString('hex')}`;
  await runOn('postgres', `create database ${name} encoding 'UTF8' template template0`);
  return {
    url: urlOf(name),
    run: (statement: string) => runOn(name, statement),
    /** Terminates this database's connections and rejects new ones, as a restart would. */
    async startOutage() {
      await runOn('postgres', `alter database ${name} allow_connections false`);
      await runOn(
        'postgres',
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
      );
    },
    endOutage: () => runOn('postgres', `alter database ${name} allow_connections true`),
    drop: () => runOn('postgres', `drop database ${name} with (force)`),
  };
}

/** Runs `statement` in a transaction that keeps its locks until `commit`. */
export async function holdLocks(databaseUrl: string, statement: string, values?: unknown[]) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('begin');
  await client.query(statement, values);
  return {
    async waitForBlockedQuery() {
      const blocked =
        'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
      while ((await client.query(blocked)).rowCount === 0) await sleep(10);
    },
    commit: () => client.query('commit').finally(() => client.end()),
  };
}

import { randomBytes } from 'node:crypto';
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
    drop: () => runOn('postgres', `drop database ${name} with (force)`),
  };
}

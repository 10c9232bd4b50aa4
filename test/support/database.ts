import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432';

const urlOf = (name: string) => Object.assign(new URL(SERVER_URL), { pathname: `/${name}` }).href;

async function administer(statement: string) {
  const client = new pg.Client(urlOf('postgres'));
  await client.connect().catch((cause) => {
    throw new Error('PostgreSQL cannot be reached. Start it, or set DATABASE_URL.', { cause });
  });
  await client.query(statement).finally(() => client.end());
}

export async function createScratchDatabase() {
  const name = `dilasa_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name} encoding 'UTF8' template template0`);
  return { url: urlOf(name), drop: () => administer(`drop database ${name} with (force)`) };
}

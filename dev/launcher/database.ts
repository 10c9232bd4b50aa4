import pg from 'pg';

const LOCAL_SERVER = 'postgres://postgres:postgres@127.0.0.1:5432';
const DEV_DATABASE = 'dilasa_dev';
/** Every PostgreSQL server has this one, so naming it only says where the server is. */
const MAINTENANCE_DATABASE = 'postgres';

function withDatabase(server: URL, name: string) {
  const url = new URL(server);
  url.pathname = `/${encodeURIComponent(name)}`;
  return url.href;
}

function databaseNameIn(url: URL) {
  const named = decodeURIComponent(url.pathname.slice(1));
  return named && named !== MAINTENANCE_DATABASE ? named : DEV_DATABASE;
}

/** Creates the dev database if it is missing, or afresh with `reset`, and gives its address. */
export async function prepareDatabase({ reset }: { reset: boolean }) {
  const server = new URL(process.env.DATABASE_URL || LOCAL_SERVER);
  const name = databaseNameIn(server);
  const client = new pg.Client({
    connectionString: withDatabase(server, MAINTENANCE_DATABASE),
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    const identifier = client.escapeIdentifier(name);
    if (reset) await client.query(`drop database if exists ${identifier} with (force)`);
    const found = await client.query('select from pg_database where datname = $1', [name]);
    if (found.rowCount === 0) await client.query(`create database ${identifier}`);
  } finally {
    await client.end();
  }
  return withDatabase(server, name);
}

export const databaseAdvice = ({ message, code }: NodeJS.ErrnoException) =>
  `Dilasa could not use PostgreSQL: ${message || code}.\n` +
  `Start it, or set DATABASE_URL to its address. The default is ${LOCAL_SERVER}`;

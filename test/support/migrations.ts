import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MIGRATIONS_FOLDER } from '@dilasa/server/paths';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

/** Applies the migrations up to and including `lastTag`, as an earlier release did. */
export async function migrateTo(databaseUrl: string, lastTag: string) {
  const directory = await mkdtemp(join(tmpdir(), 'dilasa-migrations-'));
  await cp(MIGRATIONS_FOLDER, directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  journal.entries = journal.entries.filter(({ tag }) => tag <= lastTag);
  await writeFile(journalPath, JSON.stringify(journal));

  const db = drizzle(databaseUrl);
  try {
    await migrate(db, { migrationsFolder: directory });
  } finally {
    await Promise.all([db.$client.end(), rm(directory, { recursive: true })]);
  }
}

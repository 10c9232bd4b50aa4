import { sql } from 'drizzle-orm';
import { patientVersion, type Circle } from './access/circle';
import type { Db } from './db/database';
import { getViolatedConstraint } from './db/rows';
import { createBatchWriter, type WriteBatch } from './db/write-batch';
import { patients } from './patients/tables';
import type { Services } from './services';
import { deferEffects, withoutTransaction, type Work } from './work';

const writeIfUnchanged = createBatchWriter(
  'patient_batch',
  sql`select from ${patients}
    where ${patients.id} = ${sql.placeholder('patientId')}
      and ${patientVersion} = ${sql.placeholder('version')}
    for no key update skip locked`,
);

// A query would run without the patient's lock, and would not see the batched rows.
const FORBIDDEN_DB = new Proxy({} as Db, {
  get() {
    throw new Error('work.db is not available in runOptimistically');
  },
});

/**
 * Like `transact`, but in one round trip, for work that needs `work.write` and not `work.db`.
 * Returns undefined, with nothing written or emitted, if `run` does, if the patient is locked or has
 * changed since `circle` was read, or if a row violates a constraint. Retry with `transact` then.
 */
export async function runOptimistically<T extends object>(
  services: Services,
  { patientId, version }: Circle,
  run: (work: Work) => Promise<T> | undefined,
): Promise<T | undefined> {
  const { live, runAfterCommit, runEffects } = deferEffects(services);
  const batch: WriteBatch = new Map();
  const write: Work['write'] = (statement, rows) => {
    batch.set(statement, [...(batch.get(statement) ?? []), ...rows]);
    return Promise.resolve();
  };
  const work = { ...withoutTransaction(services), db: FORBIDDEN_DB, live, runAfterCommit, write };
  const result = await run(work);
  if (!result) return;

  try {
    if (!(await writeIfUnchanged(services.database.db, batch, { patientId, version }))) return;
  } catch (error) {
    if (getViolatedConstraint(error)) return;
    throw error;
  }
  await runEffects();
  return result;
}

import { sql } from 'drizzle-orm';
import { patientVersion, type Circle } from './access/circle';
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
    for no key update`,
);

/**
 * Like `transact`, but in one round trip, for work that writes only through `work.write`. Returns
 * undefined, with nothing written or emitted, if the patient has changed since `circle` was read or
 * a row violates a constraint. The caller then retries with `transact`.
 */
export async function runOptimistically<T extends object>(
  services: Services,
  { patientId, version }: Circle,
  run: (work: Work) => Promise<T>,
): Promise<T | undefined> {
  const { live, runAfterCommit, runEffects } = deferEffects(services);
  const batch: WriteBatch = new Map();
  const write: Work['write'] = (statement, rows) => {
    batch.set(statement, [...(batch.get(statement) ?? []), ...rows]);
    return Promise.resolve();
  };
  const result = await run({ ...withoutTransaction(services), live, runAfterCommit, write });

  try {
    if (!(await writeIfUnchanged(services.database.db, batch, { patientId, version }))) return;
  } catch (error) {
    if (getViolatedConstraint(error)) return;
    throw error;
  }
  await runEffects();
  return result;
}

import { sql } from 'drizzle-orm';
import { prepared, type Db } from '../db/database';

export interface JobPayloads {
  send_sms: { id: string };
  book_alert_consult: { patientId: string; alertedAt: string };
}

export type Job = {
  [Task in keyof JobPayloads]: { task: Task; payload: JobPayloads[Task]; urgent: boolean };
}[keyof JobPayloads];

const addJobs = prepared('add_jobs', (db) =>
  db
    .select({ id: sql`(graphile_worker.add_job(task, payload, priority => -urgent::int)).id` })
    .from(
      sql`json_to_recordset(${sql.placeholder('jobs')}) as (task text, payload json, urgent boolean)`,
    ),
);

/** Queues jobs in the caller's transaction, so that they exist exactly when their cause does. */
export async function enqueue(db: Db, jobs: readonly Job[]): Promise<void> {
  await addJobs(db).execute({ jobs: JSON.stringify(jobs) });
}

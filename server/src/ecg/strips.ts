import type { Strip, Trace } from '@dilasa/core/ecg';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { announceChange, type Circle } from '../access/circle';
import type { Db } from '../db/database';
import { pageByTime } from '../db/paging';
import { only } from '../db/rows';
import { invalid } from '../http/refusal';
import { readings } from '../readings/tables';
import type { Work } from '../work';
import { ecgStrips } from './tables';

const { sampleRate, microvolts, ...withoutTrace } = getTableColumns(ecgStrips);

/** A device's reading can be neither edited nor deleted, so its strip never changes either. */
export async function attachStrip(
  work: Work,
  circle: Circle,
  id: string,
  trace: Trace,
): Promise<Strip> {
  const { db } = work;
  const reading = only(await db.select().from(readings).where(eq(readings.id, id)));
  if (reading.type !== 'heart_rate' || reading.source !== 'device') throw invalid('id', 'invalid');

  if (!reading.ecgStripRef) {
    const { patientId, takenAt, value: heartRate } = reading;
    const seconds = trace.microvolts.length / trace.sampleRate;
    await db.insert(ecgStrips).values({ ...trace, id, patientId, takenAt, heartRate, seconds });
    await db.update(readings).set({ ecgStripRef: id }).where(eq(readings.id, id));
    announceChange(work, circle, 'ecg');
  }
  return only(await db.select(withoutTrace).from(ecgStrips).where(eq(ecgStrips.id, id)));
}

export async function listStrips(db: Db, patientId: string, cursor: string | undefined) {
  const page = pageByTime({ table: ecgStrips, time: 'takenAt', first: 'newest', size: 5 }, cursor);
  const rows = await db
    .select(withoutTrace)
    .from(ecgStrips)
    .where(and(eq(ecgStrips.patientId, patientId), page.where))
    .orderBy(...page.order)
    .limit(page.limit);
  return page.of(rows);
}

export const loadTrace = (db: Db, id: string): Promise<Trace> =>
  db.select({ sampleRate, microvolts }).from(ecgStrips).where(eq(ecgStrips.id, id)).then(only);

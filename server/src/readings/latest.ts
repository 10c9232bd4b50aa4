import {
  intoMeasurements,
  readingTypes,
  toMeasurement,
  type LatestVitals,
} from '@dilasa/core/readings';
import { and, desc, eq, getTableName, sql } from 'drizzle-orm';
import { isInIds } from '../db/columns';
import { prepared, type Db } from '../db/database';
import { groupBy } from '../db/rows';
import { patients } from '../patients/tables';
import { isKeptReading, readings, readingTypeEnum } from './tables';

const latestReadings = prepared('latest_readings', (db) => {
  const { id, patientId, type, value, source, takenAt, finding } = readings;
  const columns = { id, patientId, type, value, source, takenAt, finding };
  const newest = db
    .select(columns)
    .from(readings)
    .where(and(eq(patientId, patients.id), eq(type, sql`each_type`), isKeptReading))
    // The tie-breaks keep the halves of a blood pressure together.
    .orderBy(desc(takenAt), desc(readings.receivedAt), readings.measurementId)
    .limit(1)
    // This alias keeps `columns` valid below. A subquery's own fields are proxies, and map slowly.
    .as(getTableName(readings));
  return db
    .select(columns)
    .from(patients)
    .crossJoin(sql`unnest(${sql.param(readingTypes)}::${readingTypeEnum}[]) as each_type`)
    .crossJoinLateral(newest)
    .where(isInIds(patients.id));
});

/** Loads these patients' latest vitals, by one index probe for each patient and type. */
export async function latestVitals(db: Db, patientIds: string[]) {
  const rows = await latestReadings(db).execute({ ids: patientIds });
  const byPatient = groupBy(rows, (row) => row.patientId);
  return (patient: string): LatestVitals =>
    Object.fromEntries(
      intoMeasurements(byPatient.get(patient) ?? [])
        .map((halves) => toMeasurement(halves, halves[0].finding))
        .map((measurement) => [measurement.vital, measurement]),
    );
}

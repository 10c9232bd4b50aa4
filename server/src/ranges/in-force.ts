import { DEFAULT_RANGES, type Ranges } from '@dilasa/core/readings';
import { sql } from 'drizzle-orm';
import { patients } from '../patients/tables';
import { vitalRanges } from './tables';

const { patientId, type, min, max } = vitalRanges;

const ownRanges = sql`
  select coalesce(json_object_agg(${type}, json_build_object('min', ${min}, 'max', ${max})), '{}')
  from ${vitalRanges} where ${patientId} = ${patients.id}`;

/** A column for a query on `patients`: the cardiologist's ranges over the defaults. */
export const rangesInForce = sql`(${ownRanges})`.mapWith((own: Ranges): Ranges => ({
  ...DEFAULT_RANGES,
  ...own,
}));

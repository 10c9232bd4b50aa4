import { readingTypes } from '@dilasa/core/readings';
import { isNotNull, sql } from 'drizzle-orm';
import {
  check,
  date,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { patientId } from '../patients/tables';
import { userId } from '../people/tables';

export const vitalRanges = pgTable(
  'vital_ranges',
  {
    patientId: patientId(),
    type: text({ enum: readingTypes }).notNull(),
    min: doublePrecision().notNull(),
    max: doublePrecision().notNull(),
    setBy: userId().notNull(),
    setAt: instant().notNull(),
    /** For steps alone: the first day whose total has yet to be judged. */
    unjudgedFrom: date(),
  },
  (range) => [
    primaryKey({ columns: [range.patientId, range.type] }),
    check('vital_ranges_in_order', sql`${range.min} < ${range.max}`),
    index('vital_ranges_to_judge').on(range.unjudgedFrom).where(isNotNull(range.unjudgedFrom)),
  ],
);

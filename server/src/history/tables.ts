import { doublePrecision, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

/**
 * Totals of the undeleted heart rates in each hour of the programme's time zone that has any. Only
 * the triggers in the migration `maintain_heart_rate_hours` write it, under the patient's lock.
 */
export const heartRateHours = pgTable(
  'heart_rate_hours',
  {
    // Copied from `readings`, whose foreign key has already checked it.
    patientId: uuid().notNull(),
    startAt: instant().notNull(),
    readingCount: integer().notNull(),
    outOfRangeCount: integer().notNull(),
    valueSum: doublePrecision().notNull(),
    minValue: doublePrecision().notNull(),
    minReadingId: uuid().notNull(),
    maxValue: doublePrecision().notNull(),
    maxReadingId: uuid().notNull(),
  },
  (hour) => [primaryKey({ columns: [hour.patientId, hour.startAt] })],
);

import { readingSources, readingTypes, type Finding } from '@dilasa/core/readings';
import { isNull } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { devices } from '../devices/tables';
import { patientId } from '../patients/tables';
import { userId } from '../people/tables';

export const FROM_OWN_DEVICE = 'readings_from_own_device';

export const readings = pgTable(
  'readings',
  {
    id: uuid().primaryKey(),
    patientId: patientId(),
    measurementId: uuid().notNull(),
    type: text({ enum: readingTypes }).notNull(),
    value: doublePrecision().notNull(),
    source: text({ enum: readingSources }).notNull(),
    deviceId: uuid(),
    takenAt: instant().notNull(),
    receivedAt: instant().notNull(),
    outOfRange: boolean().notNull(),
    /** Of the whole measurement, so both halves of a blood pressure hold the same. */
    finding: jsonb().$type<Finding>(),
    deletedAt: instant(),
  },
  (reading) => [
    index('readings_in_time_order')
      .on(reading.patientId, reading.type, reading.takenAt)
      .where(isNull(reading.deletedAt)),
    foreignKey({
      name: FROM_OWN_DEVICE,
      columns: [reading.deviceId, reading.patientId],
      foreignColumns: [devices.id, devices.patientId],
    }),
  ],
);
export type ReadingRow = typeof readings.$inferSelect;

export const isKeptReading = isNull(readings.deletedAt);

export const vitalRanges = pgTable(
  'vital_ranges',
  {
    patientId: patientId(),
    type: text({ enum: readingTypes }).notNull(),
    min: doublePrecision().notNull(),
    max: doublePrecision().notNull(),
    setBy: userId().notNull(),
  },
  (range) => [primaryKey({ columns: [range.patientId, range.type] })],
);

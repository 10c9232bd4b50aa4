import {
  readingSources,
  readingTypes,
  type Finding,
  type ReadingType,
} from '@dilasa/core/readings';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  foreignKey,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { devices } from '../devices/tables';
import { patientId } from '../patients/tables';

export const UNIQUE_READING_ID = 'readings_pkey';
export const FROM_OWN_DEVICE = 'readings_from_own_device';

// A scan of `readings_in_time_order` compares the type in each entry, which is slower as text.
export const readingTypeEnum = pgEnum('reading_type', readingTypes);

export const readings = pgTable(
  'readings',
  {
    id: uuid().primaryKey(),
    patientId: patientId(),
    measurementId: uuid().notNull(),
    type: readingTypeEnum().notNull(),
    value: doublePrecision().notNull(),
    source: text({ enum: readingSources }).notNull(),
    deviceId: uuid(),
    ecgStripRef: uuid(),
    takenAt: instant().notNull(),
    receivedAt: instant().notNull(),
    outOfRange: boolean().notNull(),
    /** Of the whole measurement, so both halves of a blood pressure hold the same. */
    finding: jsonb().$type<Finding>(),
    deletedAt: instant(),
  },
  (reading) => [
    // The last two columns let a chart sum up months of a tracker without visiting the table.
    index('readings_in_time_order')
      .on(reading.patientId, reading.type, reading.takenAt, reading.value, reading.finding)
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

/** The start of every search that runs along `readings_in_time_order`. */
export const keptReadingsOf = (patientId: string, types: ReadingType[]) =>
  and(eq(readings.patientId, patientId), inArray(readings.type, types), isKeptReading);

import { doublePrecision, index, pgTable, smallint, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { patientId } from '../patients/tables';
import { readings } from '../readings/tables';

export const ecgStrips = pgTable(
  'ecg_strips',
  {
    id: uuid()
      .primaryKey()
      .references(() => readings.id),
    patientId: patientId(),
    takenAt: instant().notNull(),
    heartRate: doublePrecision().notNull(),
    seconds: doublePrecision().notNull(),
    sampleRate: smallint().notNull(),
    microvolts: smallint().array().notNull(),
  },
  (strip) => [index('ecg_strips_by_patient').on(strip.patientId, strip.takenAt)],
);

import { alertKinds, alertResolutions, alertStatuses } from '@dilasa/core/alerts';
import { directions, severities, vitals, type Ranges } from '@dilasa/core/readings';
import { isNotNull, isNull } from 'drizzle-orm';
import { boolean, doublePrecision, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { incidents } from '../incidents/tables';
import { patientId } from '../patients/tables';
import { userId } from '../people/tables';
import { readings } from '../readings/tables';

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey(),
    patientId: patientId(),
    kind: text({ enum: alertKinds }).notNull(),
    severity: text({ enum: severities }).notNull(),
    status: text({ enum: alertStatuses }).notNull(),
    createdAt: instant().notNull(),
    readingId: uuid().references(() => readings.id),
    incidentId: uuid().references(() => incidents.id),
    vital: text({ enum: vitals }),
    direction: text({ enum: directions }),
    value: doublePrecision(),
    diastolic: doublePrecision(),
    gain: doublePrecision(),
    target: jsonb().$type<Ranges>().notNull(),
    takenAt: instant().notNull(),
    notifiedIds: uuid().array().notNull(),
    ackBy: userId(),
    ackByName: text(),
    ackAt: instant(),
    /** Acknowledged by the cardiologist or the care manager, and not only by the coach. */
    reviewed: boolean().notNull(),
    remindAt: instant(),
    resolvedAt: instant(),
    resolution: text({ enum: alertResolutions }),
  },
  (alert) => [
    index('alerts_by_patient').on(alert.patientId, alert.createdAt, alert.id),
    index('alerts_unresolved')
      .on(alert.patientId, alert.vital, alert.direction, alert.createdAt)
      .where(isNull(alert.resolvedAt)),
    index('alerts_to_remind').on(alert.remindAt).where(isNotNull(alert.remindAt)),
  ],
);
export type AlertRow = typeof alerts.$inferSelect;

export const isUnresolved = isNull(alerts.resolvedAt);

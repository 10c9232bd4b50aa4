import {
  incidentStatuses,
  incidentTriggers,
  timelineKinds,
  type Spell,
} from '@dilasa/core/incidents';
import { isNull } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { patientId } from '../patients/tables';
import { userId } from '../people/tables';

export const incidents = pgTable(
  'incidents',
  {
    id: uuid().primaryKey(),
    patientId: patientId(),
    trigger: text({ enum: incidentTriggers }).notNull(),
    status: text({ enum: incidentStatuses }).notNull(),
    symptoms: text().array().notNull().default([]),
    lat: doublePrecision(),
    lng: doublePrecision(),
    locatedAt: instant(),
    /** The heart rates that opened it, if any did. */
    spell: jsonb().$type<Spell>(),
    createdAt: instant().notNull(),
    deadline: instant().notNull(),
    raisedAt: instant(),
    endedAt: instant(),
    responderId: userId(),
    outcome: text(),
    /** The raise, or the latest further SOS. */
    helpAskedAt: instant(),
    lastPagedAt: instant(),
    /** Null while a care manager has it in hand. */
    nextPageAt: instant(),
    /** Care managers who were paged, and so may act on it until it closes. */
    pagedIds: uuid().array().notNull().default([]),
    revision: integer().notNull().default(0),
  },
  (incident) => [
    uniqueIndex('incidents_one_live_a_patient')
      .on(incident.patientId)
      .where(isNull(incident.endedAt)),
    index('incidents_by_patient').on(incident.patientId, incident.createdAt),
  ],
);
export type IncidentRow = typeof incidents.$inferSelect;

export const isLiveIncident = isNull(incidents.endedAt);

export const timelineEntries = pgTable(
  'timeline_entries',
  {
    position: integer().primaryKey().generatedAlwaysAsIdentity(),
    incidentId: uuid()
      .notNull()
      .references(() => incidents.id),
    kind: text({ enum: timelineKinds }).notNull(),
    at: instant().notNull(),
    byId: userId(),
    /** The id of the SOS behind an `opened` or `repeated` entry, by which a replay is known. */
    sosId: uuid().unique('timeline_entries_one_an_sos'),
    trigger: text({ enum: incidentTriggers }),
  },
  (entry) => [index('timeline_entries_by_incident').on(entry.incidentId)],
);

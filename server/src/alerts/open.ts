import { randomUUID } from 'node:crypto';
import { alertSchema } from '@dilasa/core/alerts';
import { staffRoles } from '@dilasa/core/people';
import { membersOf, type Circle } from '../access/circle';
import { requestConsult } from '../appointments/consult-requests';
import { defineBulkInsert } from '../db/bulk-write';
import type { Work } from '../work';
import { alerts, type AlertRow } from './tables';

const insertAlerts = defineBulkInsert(alerts);

/** A new alert, with all that its kind does not use left empty. */
export const draftAlert = (
  { now }: Work,
  { patientId }: Circle,
  facts: Pick<AlertRow, 'kind' | 'severity'> & Partial<AlertRow>,
): AlertRow => ({
  id: randomUUID(),
  patientId,
  status: 'open',
  createdAt: now,
  takenAt: now,
  readingId: null,
  incidentId: null,
  vital: null,
  direction: null,
  value: null,
  diastolic: null,
  gain: null,
  target: {},
  notifiedIds: [],
  ackBy: null,
  ackByName: null,
  ackAt: null,
  reviewed: false,
  remindAt: null,
  resolvedAt: null,
  resolution: null,
  ...facts,
});

/** Stores alerts and shows them, live, to the care team and the caregiver. */
export async function openAlerts(work: Work, circle: Circle, drafts: AlertRow[]) {
  await Promise.all([work.write(insertAlerts, drafts), requestConsult(work, circle, drafts)]);
  const watchers = membersOf(circle, ['caregiver', ...staffRoles]);
  for (const draft of drafts) work.live.emit(watchers, 'alert:new', alertSchema.parse(draft));
}

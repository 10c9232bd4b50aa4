import type { Alert } from '@dilasa/core/alerts';
import type { NewNote } from '@dilasa/core/escalations';
import { and, eq } from 'drizzle-orm';
import { announceChange, type Circle } from '../access/circle';
import type { InCircle } from '../access/policy';
import { resolveAlerts } from '../alerts/settle';
import { alerts } from '../alerts/tables';
import { audit } from '../audit/audit';
import { requireSameValues } from '../db/replay';
import type { Work } from '../work';
import { loadEscalation } from './load';
import { escalationNotes, escalations } from './tables';

const LATE_TICKS_NOTE = 'Ticks that arrived late broke the run of missed days.';

type Note = Omit<typeof escalationNotes.$inferInsert, 'at'>;

async function writeNote(work: Work, circle: Circle, note: Note) {
  await work.db
    .insert(escalationNotes)
    .values({ ...note, at: work.now })
    .onConflictDoNothing();
  announceChange(work, circle, 'escalations');
}

/** Answers with nothing if the escalation is closed: it then stays as it was. */
export async function changeIfOpen(
  work: Work,
  circle: Circle,
  id: string,
  change: Partial<typeof escalations.$inferInsert>,
) {
  const [changed] = await work.db
    .update(escalations)
    .set(change)
    .where(and(eq(escalations.id, id), eq(escalations.status, 'open')))
    .returning();
  if (changed) announceChange(work, circle, 'escalations');
  return changed;
}

async function closeWithAlert(
  work: Work,
  circle: Circle,
  id: string,
  resolution: NonNullable<Alert['resolution']>,
) {
  const closed = await changeIfOpen(work, circle, id, { status: 'closed', closedAt: work.now });
  if (closed?.alertId) await resolveAlerts(work, circle, eq(alerts.id, closed.alertId), resolution);
  return closed;
}

export async function addNote(work: Work, { actor, circle }: InCircle, id: string, note: NewNote) {
  if (note.id) {
    const [storedNote] = await work.db
      .select()
      .from(escalationNotes)
      .where(eq(escalationNotes.id, note.id));
    if (storedNote) requireSameValues(storedNote, { ...note, escalationId: id });
  }
  await writeNote(work, circle, { ...note, escalationId: id, byId: actor.id });
  return loadEscalation(work.db, id);
}

/** If late ticks closed it a moment earlier, the note is still kept. */
export async function closeByHand(work: Work, access: InCircle, id: string, note: NewNote) {
  const { actor, circle } = access;
  if (await closeWithAlert(work, circle, id, 'by_staff')) {
    const detail = { escalationId: id, note: note.text };
    const entry = { actorId: actor.id, patientId: circle.patientId, detail };
    await audit(work, { action: 'escalation_closed', ...entry });
  }
  return addNote(work, access, id, note);
}

export async function closeForLateTicks(work: Work, circle: Circle, id: string) {
  if (await closeWithAlert(work, circle, id, 'late_ticks')) {
    await writeNote(work, circle, { escalationId: id, text: LATE_TICKS_NOTE });
  }
}

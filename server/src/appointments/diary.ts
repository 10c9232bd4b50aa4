import {
  HOST_ROLES,
  isFree,
  isWithinHours,
  slotsOn,
  USUAL,
  WAKING_HOURS,
  type AppointmentKind,
  type Hours,
  type Slot,
  type SlotSearch,
} from '@dilasa/core/appointments';
import { dayOf, shiftDay, weekOf } from '@dilasa/core/time';
import { and, eq, ne, or, sql } from 'drizzle-orm';
import type { Circle } from '../access/circle';
import type { Db } from '../db/database';
import { groupBy } from '../db/rows';
import type { Work } from '../work';
import { appointments, isPendingAppointment } from './tables';

/** The people who must be free. */
interface Party {
  patientId: string;
  hostId: string | null;
  /** An appointment that is being moved, whose own time counts as free. */
  exceptId?: string;
}

export function partyFor({ patientId, seats }: Circle, kind: AppointmentKind): Party {
  const role = HOST_ROLES[kind];
  return { patientId, hostId: role && seats[role] };
}

/**
 * Makes bookings take turns until their transactions end, so that a slot found free stays free.
 * They are few and brief, and one lock for every diary leaves no order to get wrong.
 */
export async function lockDiaries({ db }: Work): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('dilasa diaries'))`);
}

/** The party's pending appointments that overlap a span of time. */
export const bookedDuring = (db: Db, { patientId, hostId, exceptId }: Party, span: Slot) =>
  db
    .select({ id: appointments.id, startAt: appointments.startAt, endAt: appointments.endAt })
    .from(appointments)
    .where(
      and(
        isPendingAppointment,
        or(
          eq(appointments.patientId, patientId),
          hostId ? eq(appointments.hostId, hostId) : undefined,
        ),
        sql`tstzrange(start_at, end_at) && tstzrange(${span.startAt}, ${span.endAt})`,
        exceptId ? ne(appointments.id, exceptId) : undefined,
      ),
    );

/** Keeps the slots in which the party is free, in the order given. */
export async function freeAmong(db: Db, party: Party, slots: readonly Slot[]): Promise<Slot[]> {
  const times = slots.flatMap(({ startAt, endAt }) => [startAt, endAt]).sort();
  const [startAt, endAt] = [times[0], times.at(-1)];
  if (!startAt || !endAt) return [];
  const booked = await bookedDuring(db, party, { startAt, endAt });
  return slots.filter((slot) => isFree(slot, booked));
}

/** The first slot in which all these parties are free, however many days on that is. */
export async function firstFreeSlot(
  db: Db,
  parties: readonly Party[],
  { from, hours, minutes }: { from: string; hours: Hours; minutes: number },
): Promise<Slot> {
  for (let day = dayOf(from); ; day = shiftDay(day, 1)) {
    let slots = slotsOn(day, hours, minutes).filter(({ startAt }) => startAt >= from);
    for (const party of parties) slots = await freeAmong(db, party, slots);
    if (slots[0]) return slots[0];
  }
}

export async function listFreeSlots({ db, now }: Work, circle: Circle, search: SlotSearch) {
  const { kind, durationMin, exceptId } = search;
  const toCome = weekOf(search.weekOf)
    .flatMap((day) => slotsOn(day, WAKING_HOURS, durationMin))
    .filter(({ startAt }) => startAt >= now);
  const free = await freeAmong(db, { ...partyFor(circle, kind), exceptId }, toCome);
  const offers = free.map((slot) => ({
    ...slot,
    isUsualHour: isWithinHours(slot, USUAL[kind].hours),
  }));
  return { byDay: Object.fromEntries(groupBy(offers, ({ startAt }) => dayOf(startAt))) };
}

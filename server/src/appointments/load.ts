import {
  isCall,
  minutesOf,
  type Appointment,
  type AppointmentFilter,
} from '@dilasa/core/appointments';
import { momentOn, PROGRAMME_TIME_ZONE, shiftDay, weekOf, type Day } from '@dilasa/core/time';
import { and, count, eq, getTableColumns, gte, lt, ne, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { AcrossCircles } from '../access/policy';
import type { Db } from '../db/database';
import { pageByTime } from '../db/paging';
import { only } from '../db/rows';
import { patients } from '../patients/tables';
import { users } from '../people/tables';
import type { Work } from '../work';
import { appointments, isPendingAppointment } from './tables';
import { isOverBy } from './timekeeping';

const PAGE_SIZE = 50;

const host = alias(users, 'host');

const appointmentQuery = (db: Db) =>
  db
    .select({ ...getTableColumns(appointments), patient: users, host })
    .from(appointments)
    .innerJoin(patients, eq(patients.id, appointments.patientId))
    .innerJoin(users, eq(users.id, appointments.patientId))
    .leftJoin(host, eq(host.id, appointments.hostId));

const toAppointment = (row: Awaited<ReturnType<typeof appointmentQuery>>[number]): Appointment => ({
  ...row,
  durationMin: minutesOf(row),
  autoScheduled: row.origin !== 'by_hand',
  roomName: isCall(row) ? row.id : null,
});

export const loadAppointment = (db: Db, id: string) =>
  appointmentQuery(db).where(eq(appointments.id, id)).then(only).then(toAppointment);

const startsWithin = (first: Day, days: number) =>
  and(
    gte(appointments.startAt, momentOn(first).toISOString()),
    lt(appointments.startAt, momentOn(shiftDay(first, days)).toISOString()),
  );

const hostedBy = (hostId?: string) => (hostId ? eq(appointments.hostId, hostId) : undefined);

export async function listAppointments(
  { db, now }: Work,
  { scope }: AcrossCircles,
  filter: AppointmentFilter & { cursor?: string },
) {
  const upcoming = sql`(${isPendingAppointment} and ${not(isOverBy(now))})`;
  const parts = { upcoming, past: not(upcoming), to_follow_up: sql`${appointments.needsFollowUp}` };
  const first = filter.only === 'past' ? 'newest' : 'oldest';
  const page = pageByTime(
    { table: appointments, time: 'startAt', first, size: PAGE_SIZE },
    filter.cursor,
  );
  const rows = await appointmentQuery(db)
    .where(
      and(
        scope,
        hostedBy(filter.hostId),
        filter.only && parts[filter.only],
        filter.day ? startsWithin(filter.day, 1) : undefined,
        page.where,
      ),
    )
    .orderBy(...page.order)
    .limit(page.limit);
  return page.of(rows.map(toAppointment));
}

export async function countSchedule(
  db: Db,
  { scope }: AcrossCircles,
  query: { weekOf: Day; hostId?: string },
) {
  const isTheirs = and(eq(patients.id, appointments.patientId), scope, hostedBy(query.hostId));
  const week = weekOf(query.weekOf);
  const day = sql<Day>`to_char(start_at at time zone ${PROGRAMME_TIME_ZONE}, 'YYYY-MM-DD')`.as(
    'day',
  );
  const days = await db
    .select({ day, total: count() })
    .from(appointments)
    .innerJoin(patients, isTheirs)
    .where(and(startsWithin(only(week), week.length), ne(appointments.status, 'cancelled')))
    .groupBy(({ day }) => day);
  const { toFollowUp } = await db
    .select({ toFollowUp: count() })
    .from(appointments)
    .innerJoin(patients, isTheirs)
    .where(sql`${appointments.needsFollowUp}`)
    .then(only);
  return { byDay: Object.fromEntries(days.map(({ day, total }) => [day, total])), toFollowUp };
}

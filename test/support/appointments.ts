import { appointmentsApi, type Booking } from '@dilasa/core/appointments';
import { after, dayOf, MINUTE, momentOn, shiftDay } from '@dilasa/core/time';
import { bookRoutineConsults } from '@dilasa/server/appointments/routine';
import { keepAppointmentTimes } from '@dilasa/server/appointments/timekeeping';
import type { Actor, CareTeam } from './people';
import type { TestServer } from './server';

export const inMinutes = (server: TestServer, minutes: number) =>
  after(server.clock.now(), minutes * MINUTE);

/** A teleconsult, unless another kind is given. */
export const book = (
  { careManager, patient }: CareTeam,
  startAt: string,
  rest: Partial<Booking> = {},
) =>
  careManager.call(appointmentsApi.book, {
    body: { patientId: patient.id, kind: 'teleconsult', startAt, ...rest },
  });

export const appointmentsOf = async (person: Actor, query = {}) =>
  (await person.call(appointmentsApi.list, { query })).items;

export const reread = (person: Actor, { id }: { id: string }) =>
  person.call(appointmentsApi.get, { params: { id } });

/** Moves the clock on and runs the sweeps, each twice at once as two servers might. */
export async function passAndSweep(server: TestServer, milliseconds: number) {
  await server.pass(milliseconds);
  for (const sweep of [keepAppointmentTimes, bookRoutineConsults]) {
    await Promise.all([sweep(server.services), sweep(server.services)]);
  }
}

/** Sets the clock to a time tomorrow, and answers with a way to name times from that day on. */
export function startTomorrowAt(server: TestServer, hour: number, minute = 0) {
  const firstDay = shiftDay(dayOf(server.clock.now()), 1);
  const at = (days: number, ...time: [hour: number, minute?: number]) =>
    momentOn(shiftDay(firstDay, days), ...time).toISOString();
  server.clock.set(at(0, hour, minute));
  return at;
}

export const eventsTold = async (server: TestServer, person: Actor) =>
  (await server.notified(person))
    .filter(({ kind }) => kind === 'appointment')
    .map(({ event }) => event);

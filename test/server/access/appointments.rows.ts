import { appointmentsApi } from '@dilasa/core/appointments';
import { roles, staffRoles } from '@dilasa/core/people';
import { dayOf } from '@dilasa/core/time';
import { videoApi } from '@dilasa/core/video';
import { book, inMinutes } from '../../support/appointments';
import { ofPatient, type AccessRow } from './row';

/** Frees the present moment of whatever an earlier request booked into it. */
async function freeNow({ patient }, server) {
  await server.query(
    `update appointments set status = 'cancelled' where patient_id = $1 and origin = 'by_hand'`,
    [patient.id],
  );
  return server.clock.now();
}

const onNew = (kind, bodyOf?) => async (team, server) => {
  const { id } = await book(team, await freeNow(team, server), { kind });
  return { params: { id }, body: bodyOf?.(server) };
};

const manager = ['care_manager'] as const;

export const rows: AccessRow[] = [
  { endpoint: appointmentsApi.list, allowed: roles, request: ofPatient },
  { endpoint: appointmentsApi.list, allowed: roles, unassigned: 'by role', request: () => ({}) },
  { endpoint: appointmentsApi.get, allowed: roles, request: onNew('clinic') },
  {
    endpoint: appointmentsApi.counts,
    allowed: staffRoles,
    unassigned: 'by role',
    request: () => ({ query: { weekOf: dayOf(Date.now()) } }),
  },
  {
    endpoint: appointmentsApi.freeSlots,
    allowed: manager,
    request: ({ patient }) => ({
      query: { patientId: patient.id, kind: 'clinic', durationMin: 30, weekOf: dayOf(Date.now()) },
    }),
  },
  {
    endpoint: appointmentsApi.book,
    allowed: manager,
    request: async (team, server) => ({
      body: {
        patientId: team.patient.id,
        kind: 'coaching',
        startAt: await freeNow(team, server),
        durationMin: 30,
        note: 'Keep your food diary at hand',
      },
    }),
  },
  {
    endpoint: appointmentsApi.move,
    allowed: manager,
    request: onNew('teleconsult', (server) => ({ startAt: inMinutes(server, 60) })),
  },
  { endpoint: appointmentsApi.cancel, allowed: manager, request: onNew('teleconsult') },
  {
    endpoint: appointmentsApi.mark,
    allowed: manager,
    request: onNew('lab_test', () => ({ status: 'done' })),
  },
  { endpoint: appointmentsApi.followUp, allowed: manager, request: onNew('teleconsult') },

  {
    endpoint: videoApi.issueTicket,
    allowed: ['patient', 'cardiologist'],
    request: onNew('teleconsult'),
  },
  { endpoint: videoApi.issueTicket, allowed: ['patient', 'coach'], request: onNew('coaching') },
  {
    endpoint: videoApi.redeemTicket,
    allowed: 'anyone',
    request: async (team, server) => ({
      body: await team.patient.call(videoApi.issueTicket, await onNew('coaching')(team, server)),
    }),
  },
];

import { randomUUID } from 'node:crypto';
import { incidentsApi } from '@dilasa/core/incidents';
import { roles, staffRoles } from '@dilasa/core/people';
import { sendSos } from '../../support/sos';
import { ofPatient, type AccessRow } from './row';

const onAnSos =
  (body?: object, params?: object) =>
  async ({ patient }) => ({ params: { id: (await sendSos(patient)).id, ...params }, body });

export const rows: AccessRow[] = [
  {
    endpoint: incidentsApi.open,
    allowed: ['patient'],
    request: ({ patient }) => ({
      body: {
        id: randomUUID(),
        patientId: patient.id,
        trigger: 'manual',
        symptoms: ['dizzy'],
        lat: 1,
        lng: 2,
      },
    }),
  },
  { endpoint: incidentsApi.list, allowed: roles, request: ofPatient },
  {
    endpoint: incidentsApi.list,
    allowed: roles,
    unassigned: 'by role',
    request: ({ patient }) => sendSos(patient).then(() => ({})),
  },
  { endpoint: incidentsApi.get, allowed: roles, request: onAnSos() },
  { endpoint: incidentsApi.card, allowed: roles, request: onAnSos() },
  {
    endpoint: incidentsApi.change,
    allowed: ['patient'],
    request: onAnSos({ status: 'cancelled' }),
  },
  {
    endpoint: incidentsApi.change,
    allowed: ['care_manager'],
    request: onAnSos({ status: 'responding' }),
  },
  { endpoint: incidentsApi.markSeen, allowed: ['caregiver', ...staffRoles], request: onAnSos() },
  {
    endpoint: incidentsApi.tickStep,
    allowed: ['care_manager'],
    request: onAnSos({ done: true }, { step: 'reached_patient' }),
  },
];

import { randomUUID } from 'node:crypto';
import { alertsApi } from '@dilasa/core/alerts';
import { devicesApi } from '@dilasa/core/devices';
import { roles, staffRoles } from '@dilasa/core/people';
import { readingsApi } from '@dilasa/core/readings';
import { reading, saveReadings } from '../../support/readings';
import { ofPatient, type AccessRow } from './row';

async function anAlert({ patient }) {
  await saveReadings(patient, reading('glucose', 200));
  const { items } = await patient.call(alertsApi.list);
  return { body: { ids: [items[0].id] } };
}

export const rows: AccessRow[] = [
  { endpoint: devicesApi.list, allowed: roles, request: ofPatient },
  {
    endpoint: devicesApi.pair,
    allowed: ['patient'],
    unassigned: 'by role',
    request: () => ({ body: { kind: 'bp', serial: 'BP-1' } }),
  },
  {
    endpoint: readingsApi.save,
    allowed: ['patient'],
    request: ({ patient }) => ({
      body: { patientId: patient.id, readings: [reading('spo2', 97)] },
    }),
  },
  { endpoint: readingsApi.list, allowed: roles, request: ofPatient },
  {
    endpoint: readingsApi.remove,
    allowed: ['patient'],
    async request({ patient }) {
      const { items } = await saveReadings(patient, reading('spo2', 97));
      return { params: { id: items[0].id } };
    },
  },
  ...[alertsApi.list, alertsApi.groups].flatMap((endpoint): AccessRow[] => [
    { endpoint, allowed: roles, request: ofPatient },
    {
      endpoint,
      allowed: roles,
      unassigned: 'by role',
      request: (team) => anAlert(team).then(() => ({})),
    },
  ]),
  { endpoint: alertsApi.acknowledge, allowed: staffRoles, request: anAlert },
  { endpoint: alertsApi.resolve, allowed: ['cardiologist', 'care_manager'], request: anAlert },
  {
    endpoint: alertsApi.reportOffScale,
    allowed: ['patient'],
    unassigned: 'by role',
    request: () => ({
      body: {
        id: randomUUID(),
        vital: 'glucose',
        direction: 'low',
        takenAt: new Date().toISOString(),
      },
    }),
  },
];

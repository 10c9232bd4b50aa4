import { devicesApi } from '@dilasa/core/devices';
import { ecgApi } from '@dilasa/core/ecg';
import { historyApi } from '@dilasa/core/history';
import { roles } from '@dilasa/core/people';
import { rangesApi } from '@dilasa/core/ranges';
import { readingsApi } from '@dilasa/core/readings';
import { reading, saveReadings, TRACE } from '../../support/readings';
import { ofPatient, type AccessRow } from './row';

async function aStripToAttach({ patient }) {
  const { items } = await saveReadings(patient, reading('heart_rate', 74, { source: 'device' }));
  return { params: { id: items[0].id }, body: TRACE };
}

export const rows: AccessRow[] = [
  {
    endpoint: historyApi.get,
    allowed: roles,
    request: ({ patient }) => ({ query: { patientId: patient.id, vital: 'spo2', days: 7 } }),
  },
  {
    endpoint: readingsApi.edit,
    allowed: ['patient'],
    async request({ patient }) {
      const { items } = await saveReadings(patient, reading('spo2', 97));
      return { params: { id: items[0].id }, body: { value: 98 } };
    },
  },
  {
    endpoint: rangesApi.list,
    allowed: roles,
    request: ({ patient }) => ({ params: { id: patient.id } }),
  },
  {
    endpoint: rangesApi.change,
    allowed: ['cardiologist'],
    request: ({ patient }) => ({
      params: { id: patient.id },
      body: { weight: { min: 60, max: 75 } },
    }),
  },
  {
    endpoint: devicesApi.unpair,
    allowed: ['patient'],
    async request({ patient }) {
      const { id } = await patient.call(devicesApi.pair, { body: { kind: 'bp', serial: 'BP-1' } });
      return { params: { id } };
    },
  },
  { endpoint: ecgApi.attach, allowed: ['patient'], request: aStripToAttach },
  { endpoint: ecgApi.list, allowed: ['cardiologist'], request: ofPatient },
  {
    endpoint: ecgApi.trace,
    allowed: ['cardiologist'],
    async request(team) {
      const { id } = await team.patient.call(ecgApi.attach, await aStripToAttach(team));
      return { params: { id } };
    },
  },
];

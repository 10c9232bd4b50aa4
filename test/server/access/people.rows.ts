import { authApi } from '@dilasa/core/auth';
import { patientsApi } from '@dilasa/core/patients';
import { meApi, roles, staffApi } from '@dilasa/core/people';
import { programmeApi } from '@dilasa/core/programme';
import { createStaff, enrolmentUnder, unusedPhone } from '../../support/people';
import type { AccessRow } from './row';

const forCareManagers = { allowed: ['care_manager'], unassigned: 'by role' } as const;

export const rows: AccessRow[] = [
  { endpoint: programmeApi.get, allowed: 'anyone' },
  { endpoint: programmeApi.health, allowed: 'anyone' },
  {
    endpoint: authApi.requestCode,
    allowed: 'anyone',
    request: () => ({ body: { phone: unusedPhone() } }),
  },
  {
    endpoint: authApi.verifyCode,
    allowed: 'anyone',
    async request({ patient }, { sms }) {
      const phone = unusedPhone();
      await patient.call(authApi.requestCode, { body: { phone } });
      return { body: { phone, code: sms.lastCode(phone) } };
    },
  },
  { endpoint: authApi.signOut, allowed: 'any token' },
  { endpoint: meApi.get, allowed: roles, unassigned: 'by role' },
  {
    endpoint: meApi.change,
    allowed: roles,
    unassigned: 'by role',
    request: () => ({ body: { name: 'Asha' } }),
  },
  {
    endpoint: patientsApi.findCaregiver,
    ...forCareManagers,
    request: ({ caregiver }) => ({ body: { phone: caregiver.phone } }),
  },
  { endpoint: staffApi.list, ...forCareManagers },
  {
    endpoint: staffApi.add,
    ...forCareManagers,
    request: () => ({ body: { name: 'Imran', phone: unusedPhone(), role: 'coach' } }),
  },
  {
    endpoint: staffApi.deactivate,
    ...forCareManagers,
    request: async (_team, server) => ({ params: { id: (await createStaff(server, 'coach')).id } }),
  },
  {
    endpoint: patientsApi.enrol,
    ...forCareManagers,
    request: (team) => ({ body: enrolmentUnder(team) }),
  },
  {
    endpoint: patientsApi.list,
    allowed: roles,
    unassigned: 'by role',
    request: () => ({ query: { search: 'a' } }),
  },
  {
    endpoint: patientsApi.get,
    allowed: roles,
    request: ({ patient }) => ({ params: { id: patient.id } }),
  },
  {
    endpoint: patientsApi.change,
    allowed: ['care_manager'],
    request: ({ patient }) => ({ params: { id: patient.id }, body: { allergies: 'Penicillin' } }),
  },
];

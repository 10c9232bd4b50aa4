import { roles } from '@dilasa/core/people';
import { trainingApi } from '@dilasa/core/training';
import type { AccessRow } from './row';

const firstModule = ({ services }) => ({ id: services.catalogue.en[0].id });

export const rows: AccessRow[] = [
  { endpoint: trainingApi.list, allowed: roles, unassigned: 'by role' },
  {
    endpoint: trainingApi.report,
    allowed: ['caregiver'],
    unassigned: 'by role',
    request(_team, server) {
      const at = server.clock.now();
      return {
        params: firstModule(server),
        body: {
          place: { value: 'recap', at },
          videoSeconds: { value: 31, at },
          answers: { gas: { value: 'call', at } },
        },
      };
    },
  },
  {
    endpoint: trainingApi.complete,
    allowed: ['caregiver'],
    unassigned: 'by role',
    request: (_team, server) => ({
      params: firstModule(server),
      body: { completedAt: server.clock.now() },
    }),
  },
  {
    endpoint: trainingApi.ofCaregiver,
    allowed: roles,
    request: ({ patient }) => ({ params: { id: patient.id } }),
  },
];

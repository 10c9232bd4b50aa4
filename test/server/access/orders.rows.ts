import { randomUUID } from 'node:crypto';
import { ordersApi } from '@dilasa/core/orders';
import { roles } from '@dilasa/core/people';
import { inMinutes } from '../../support/appointments';
import { anOrder, placeOrder } from '../../support/orders';
import { ofPatient, type AccessRow } from './row';

const ordering = ['patient', 'care_manager'] as const;

const onNewOrder = (body?) => async (team) => ({
  params: { id: (await placeOrder(team)).id },
  body,
});

export const rows: AccessRow[] = [
  { endpoint: ordersApi.list, allowed: roles, request: ofPatient },
  {
    endpoint: ordersApi.list,
    allowed: roles,
    unassigned: 'by role',
    request: (team) => placeOrder(team).then(() => ({})),
  },
  { endpoint: ordersApi.get, allowed: roles, request: onNewOrder() },
  {
    endpoint: ordersApi.place,
    allowed: ordering,
    request: ({ patient }) => ({ body: anOrder({ patientId: patient.id, refillEveryDays: 30 }) }),
  },
  {
    endpoint: ordersApi.change,
    allowed: ['care_manager'],
    request: onNewOrder({ status: 'confirmed', discountPct: 10 }),
  },
  {
    endpoint: ordersApi.bookVisit,
    allowed: ['care_manager'],
    request: async (team, server) => ({
      params: { id: (await placeOrder(team, { kind: 'lab_test' })).id },
      body: { id: randomUUID(), startAt: inMinutes(server, 60) },
    }),
  },
  { endpoint: ordersApi.cancel, allowed: ordering, request: onNewOrder({ stopRefill: true }) },
  {
    endpoint: ordersApi.setRefill,
    allowed: ordering,
    request: onNewOrder({ refillEveryDays: 30 }),
  },
];

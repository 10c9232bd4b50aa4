import { randomUUID } from 'node:crypto';
import { ordersApi } from '@dilasa/core/orders';
import { DAY } from '@dilasa/core/time';
import { orderRefills } from '@dilasa/server/orders/refills';
import type { CareTeam } from './people';
import type { TestServer } from './server';

export const anOrder = (changes = {}) => ({
  id: randomUUID(),
  kind: 'medicine' as const,
  items: [{ name: 'Aspirin', qty: 30 }],
  ...changes,
});

/** The patient's own order of aspirin by name, unless `changes` say otherwise. */
export const placeOrder = ({ patient }: CareTeam, changes = {}) =>
  patient.call(ordersApi.place, { body: anOrder(changes) });

/** Moves the clock on by whole days at once, as downtime would, and orders the refills due. */
export async function refillAfter(server: TestServer, days: number) {
  await server.pass(days * DAY);
  await orderRefills(server.services);
}

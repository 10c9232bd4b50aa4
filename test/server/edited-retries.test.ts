import { randomUUID } from 'node:crypto';
import { escalationsApi } from '@dilasa/core/escalations';
import { expect } from 'vitest';
import { book, inMinutes } from '../support/appointments';
import { placeOrder } from '../support/orders';
import { addHabit, prescribe } from '../support/plan';
import { test } from './fixtures';

const openEscalation = ({ careManager, patient }, changes = {}) =>
  careManager.call(escalationsApi.open, {
    body: { patientId: patient.id, reason: 'Call the pharmacy', notify: false, ...changes },
  });

test.for([
  ['a prescription', prescribe, { doses: { morning: 0, afternoon: 0, night: 1 } }],
  ['a plan item', addHabit, { text: 'Walk for 10 minutes' }],
  ['an order', placeOrder, { items: [{ name: 'Aspirin', qty: 60 }] }],
  ["an order's refill", placeOrder, { refillEveryDays: 30 }],
  ['an escalation', openEscalation, { reason: 'Call the lab' }],
])('%s that is retried with other values is refused', async ([, create, changes], { team }) => {
  const id = randomUUID();
  await create(team, { id });

  await expect(create(team, { id, ...changes })).rejects.toThrow('already_saved');
});

test('a booking that is retried with another time is refused', async ({ server, team }) => {
  const { id } = await book(team, inMinutes(server, 60));

  await expect(book(team, inMinutes(server, 120), { id })).rejects.toThrow('already_saved');
});

test('a note that is retried with another text is refused', async ({ team }) => {
  const params = await openEscalation(team);
  const id = randomUUID();
  const addNote = (text) =>
    team.careManager.call(escalationsApi.addNote, { params, body: { id, text } });
  await addNote('No answer');

  await expect(addNote('Reached the son')).rejects.toThrow('already_saved');
});

import { randomUUID } from 'node:crypto';
import { appointmentsApi } from '@dilasa/core/appointments';
import { flaggedItems, ordersApi, orderSteps } from '@dilasa/core/orders';
import { prescriptionsApi } from '@dilasa/core/prescriptions';
import { expect } from 'vitest';
import { book, inMinutes } from '../support/appointments';
import { anOrder, placeOrder } from '../support/orders';
import { createCareTeam } from '../support/people';
import { prescribe } from '../support/plan';
import { test } from './fixtures';

const LIPIDS = { kind: 'lab_test', items: [{ name: 'Lipid profile', qty: 1 }] };

const change = ({ careManager }, { id }, body) =>
  careManager.call(ordersApi.change, { params: { id }, body });
const bookVisit = ({ careManager }, { id }, body) =>
  careManager.call(ordersApi.bookVisit, { params: { id }, body });
const createBooking = (server, minutes) => ({
  id: randomUUID(),
  startAt: inMinutes(server, minutes),
});
const cancel = (person, { id }) => person.call(ordersApi.cancel, { params: { id }, body: {} });

test("an order sent twice is one order, to the patient's home, and the queue hears of it", async ({
  team,
}) => {
  const { heard, socket } = await team.careManager.connect();
  const id = randomUUID();
  await Promise.all([placeOrder(team, { id }), placeOrder(team, { id, discountPct: 50 })]);

  expect(await team.careManager.call(ordersApi.list)).toMatchObject({
    requestedCount: 1,
    items: [{ id, status: 'requested', discountPct: 0, address: '14 Shanti Nagar, Jaipur' }],
  });
  await expect
    .poll(() => heard('record:change'))
    .toContainEqual({ patientId: team.patient.id, topic: 'orders' });
  socket.close();
});

test("another patient's order id or prescription is refused", async ({ server, team }) => {
  const other = await createCareTeam(server);
  const { id } = await placeOrder(other);
  const items = [{ name: 'Aspirin', qty: 30, prescriptionId: (await prescribe(other)).id }];

  await expect(placeOrder(team, { id })).rejects.toThrow('id_in_use');
  await expect(placeOrder(team, { items })).rejects.toThrow('items.0.prescriptionId');
});

test('a refusal names the field', async ({ team }) => {
  const problemsOf = async (changes) =>
    (await team.patient.send(ordersApi.place, { body: anOrder(changes) })).body.fields;

  expect(await problemsOf({ items: [] })).toEqual({ items: 'required' });
  expect(await problemsOf({ items: [{ name: ' ', qty: 0 }] })).toEqual({
    'items.0.name': 'required',
    'items.0.qty': 'too_low',
  });
  expect(await problemsOf({ refillEveryDays: 0 })).toEqual({ refillEveryDays: 'too_low' });
  expect(await problemsOf({ refillEveryDays: 30, nextRefillAt: '2020-01-01' })).toEqual({
    nextRefillAt: 'too_old',
  });
  expect(await problemsOf({ ...LIPIDS, refillEveryDays: 30 })).toEqual({
    refillEveryDays: 'invalid',
  });
});

test('an order moves only to its next status, and a repeated move adds nothing', async ({
  team,
}) => {
  let order = await placeOrder(team);

  for (const next of orderSteps.slice(1)) {
    for (const status of orderSteps.filter((step) => step !== next && step !== order.status)) {
      await expect(change(team, order, { status })).rejects.toThrow('wrong_status');
    }
    await change(team, order, { status: next });
    order = await change(team, order, { status: next });
  }

  expect(order.timeline.map(({ status }) => status)).toEqual(orderSteps);
  await expect(cancel(team.careManager, order)).rejects.toThrow('wrong_status');
  await expect(change(team, order, { discountPct: 10 })).rejects.toThrow('wrong_status');
});

test('a discount runs from 0 to 50, and is audited', async ({ server, team }) => {
  const order = await placeOrder(team);

  await expect(change(team, order, { discountPct: 51 })).rejects.toThrow('too_high');
  await expect(change(team, order, { discountPct: -1 })).rejects.toThrow('too_low');
  expect(await change(team, order, { discountPct: 50 })).toMatchObject({ discountPct: 50 });
  expect(
    await server.query(
      `select actor_id, detail from audit_trail where action = 'order_changed' and patient_id = $1`,
      [team.patient.id],
    ),
  ).toMatchObject([{ actor_id: team.careManager.id, detail: { discountPct: 50 } }]);
});

test('the patient cancels only while it is requested, and the care manager later too', async ({
  team,
}) => {
  const [early, late] = [await placeOrder(team), await placeOrder(team)];
  await change(team, late, { status: 'confirmed' });

  await cancel(team.patient, early);
  expect((await cancel(team.patient, early)).timeline).toMatchObject([
    { status: 'requested' },
    { status: 'cancelled', by: 'patient' },
  ]);
  await expect(change(team, early, { status: 'confirmed' })).rejects.toThrow('wrong_status');
  await expect(cancel(team.patient, late)).rejects.toThrow('wrong_status');
  expect(await cancel(team.careManager, late)).toMatchObject({ status: 'cancelled' });
});

test('a medicine with no current prescription is ordered and flagged, as is one stopped since', async ({
  team,
}) => {
  const aspirin = await prescribe(team);
  const order = await placeOrder(team, {
    items: [
      { name: 'Anything', qty: 30, prescriptionId: aspirin.id },
      { name: 'Brufen', qty: 10 },
    ],
  });
  expect(flaggedItems(order)).toMatchObject([{ name: 'Brufen' }]);

  await team.cardiologist.call(prescriptionsApi.stop, { params: { id: aspirin.id } });

  const later = await team.careManager.call(ordersApi.get, { params: { id: order.id } });
  expect(flaggedItems(later)).toMatchObject([{ name: 'Aspirin 75 mg' }, { name: 'Brufen' }]);
});

test('the queue puts the longest wait first, and sorts orders by how far they are', async ({
  team,
}) => {
  const orders = [];
  for (const refillEveryDays of [null, null, null, null, 30]) {
    orders.push(await placeOrder(team, { refillEveryDays }));
  }
  await change(team, orders[2], { status: 'confirmed' });
  await cancel(team.patient, orders[3]);
  await cancel(team.patient, orders[4]);

  async function placesIn(view) {
    const { items } = await team.careManager.call(ordersApi.list, { query: { view } });
    return items.map((item) => orders.findIndex(({ id }) => id === item.id));
  }
  expect(await placesIn('requested')).toEqual([0, 1]);
  expect(await placesIn('under_way')).toEqual([2]);
  expect(await placesIn('finished')).toEqual([4, 3]);
  expect(await placesIn('current')).toEqual([4, 2, 1, 0]);
});

test("a lab order takes only its own patient's lab visit, and cancels it with itself", async ({
  server,
  team,
}) => {
  const order = await placeOrder(team, LIPIDS);
  const visit = await book(team, inMinutes(server, 60), { kind: 'lab_test' });
  const wrong = [
    await book(team, inMinutes(server, 180), { kind: 'coaching' }),
    await book(await createCareTeam(server), inMinutes(server, 60), { kind: 'lab_test' }),
  ];

  for (const { id } of wrong) {
    await expect(change(team, order, { appointmentId: id })).rejects.toThrow('appointmentId');
  }
  await change(team, order, { appointmentId: visit.id });
  await cancel(team.patient, order);

  expect(await team.patient.call(appointmentsApi.get, { params: { id: visit.id } })).toMatchObject({
    status: 'cancelled',
  });
});

test('a replayed visit booking returns the confirmed order', async ({ server, team }) => {
  const order = await placeOrder(team, LIPIDS);
  const booking = createBooking(server, 60);
  await bookVisit(team, order, booking);

  expect(await bookVisit(team, order, booking)).toMatchObject({
    status: 'confirmed',
    appointmentId: booking.id,
  });
});

test('an order with a scheduled visit rejects a second booking', async ({ server, team }) => {
  const order = await placeOrder(team, LIPIDS);
  await bookVisit(team, order, createBooking(server, 60));

  await expect(bookVisit(team, order, createBooking(server, 180))).rejects.toThrow('wrong_status');
});

test('booking a visit for a cancelled order creates no appointment', async ({ server, team }) => {
  const order = await placeOrder(team, LIPIDS);
  const booking = createBooking(server, 60);
  await cancel(team.patient, order);

  await expect(bookVisit(team, order, booking)).rejects.toThrow('wrong_status');
  await expect(
    team.patient.call(appointmentsApi.get, { params: { id: booking.id } }),
  ).rejects.toThrow('not_found');
});

test("booking again from an order's cancelled visit links the new one", async ({
  server,
  team,
}) => {
  const order = await placeOrder(team, LIPIDS);
  const booking = createBooking(server, 60);
  await bookVisit(team, order, booking);
  await team.careManager.call(appointmentsApi.cancel, { params: booking });

  const visit = await book(team, inMinutes(server, 180), {
    kind: 'lab_test',
    replacesId: booking.id,
  });

  expect(await team.patient.call(ordersApi.get, { params: order })).toMatchObject({
    appointmentId: visit.id,
  });
});

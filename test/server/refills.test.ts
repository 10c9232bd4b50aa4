import { itemFrom, ordersApi } from '@dilasa/core/orders';
import { patientsApi } from '@dilasa/core/patients';
import { prescriptionsApi } from '@dilasa/core/prescriptions';
import { DAY, dayOf, MINUTE, momentOn, shiftDay } from '@dilasa/core/time';
import { orderRefills } from '@dilasa/server/orders/refills';
import { expect } from 'vitest';
import { placeOrder, refillAfter } from '../support/orders';
import { aspirinFor, prescribe } from '../support/plan';
import { startTestServer } from '../support/server';
import { test } from './fixtures';

const monthly = (team, more = {}) => placeOrder(team, { refillEveryDays: 30, ...more });
const dayAfter = (order, days) => shiftDay(dayOf(order.createdAt), days);
const reload = ({ patient }, { id }) => patient.call(ordersApi.get, { params: { id } });
const refillsOf = async ({ patient }) =>
  (await patient.call(ordersApi.list)).items.filter(({ refillOfId }) => refillOfId);
const setRefill = ({ patient }, { id }, body) =>
  patient.call(ordersApi.setRefill, { params: { id }, body });
const stop = ({ cardiologist }, { id }) =>
  cardiologist.call(prescriptionsApi.stop, { params: { id } });
const changePatient = ({ careManager, patient }, body) =>
  careManager.call(patientsApi.change, { params: { id: patient.id }, body });

test('a refill is requested as its day begins in India, and only the original holds the schedule', async ({
  server,
  team,
}) => {
  server.clock.set(momentOn(dayOf(server.clock.now()), 23, 50));
  const order = await monthly(team);

  await refillAfter(server, 29);
  expect(await refillsOf(team)).toEqual([]);

  await server.pass(20 * MINUTE);
  await orderRefills(server.services);
  expect(await refillsOf(team)).toMatchObject([
    { status: 'requested', items: order.items, refillOfId: order.id, refillEveryDays: null },
  ]);
  expect(await reload(team, order)).toMatchObject({ nextRefillAt: dayAfter(order, 60) });
});

test('70 days late, two servers that each sweep twice make one order', async ({ server, team }) => {
  const { databaseUrl, clock, sms } = server;
  const other = await startTestServer({ settings: { databaseUrl }, clock, sms });
  const order = await monthly(team);
  await server.pass(100 * DAY);

  await Promise.all([server, other, server, other].map((one) => orderRefills(one.services)));
  await other.close();

  expect(await refillsOf(team)).toHaveLength(1);
  expect(await reload(team, order)).toMatchObject({ nextRefillAt: dayAfter(order, 120) });
});

test('the database allows one refill for a day, even if that day falls due again', async ({
  server,
  team,
}) => {
  const order = await monthly(team);
  await refillAfter(server, 30);

  await server.query('update orders set next_refill_at = $1 where id = $2', [
    dayAfter(order, 30),
    order.id,
  ]);
  await orderRefills(server.services);

  expect(await refillsOf(team)).toHaveLength(1);
  expect(await reload(team, order)).toMatchObject({ nextRefillAt: dayAfter(order, 60) });
});

test('the next refill cannot be set to a day that already has one', async ({ server, team }) => {
  const order = await monthly(team);
  await refillAfter(server, 30);

  const schedule = { refillEveryDays: 30, nextRefillAt: dayAfter(order, 30) };
  await expect(setRefill(team, order, schedule)).rejects.toThrow('already_refilled');
});

test('a drug stopped the day before, or past its last day, is left out, and the others refill', async ({
  server,
  team,
}) => {
  const aspirin = await prescribe(team);
  const stopped = await prescribe(team, { drug: { name: 'clopidogrel', knownAs: 'Clopilet' } });
  const endsOn = shiftDay(aspirin.startsOn, 29);
  const ended = await prescribe(team, { drug: { name: 'ranitidine' }, endsOn });
  const typed = [
    { name: 'clopilet 75', qty: 10 },
    { name: 'Isabgol', qty: 1 },
  ];
  await monthly(team, {
    items: [...[aspirin, stopped, ended].map((one) => itemFrom(one, 30)), ...typed],
  });

  await server.pass(29 * DAY);
  await stop(team, stopped);
  await team.cardiologist.call(prescriptionsApi.change, {
    params: { id: aspirin.id },
    body: { ...aspirinFor(team), strength: '150 mg' },
  });
  await refillAfter(server, 1);

  expect(await refillsOf(team)).toMatchObject([
    {
      items: [{ name: 'Aspirin 150 mg', qty: 30, prescriptionId: aspirin.id }, { name: 'Isabgol' }],
      leftOut: ['Clopidogrel 75 mg', 'Ranitidine 75 mg', 'clopilet 75'],
    },
  ]);
});

test('a drug that is stopped and prescribed again keeps refilling', async ({ server, team }) => {
  const aspirin = await prescribe(team);
  await monthly(team, { items: [itemFrom(aspirin, 30)] });

  await stop(team, aspirin);
  await prescribe(team, { strength: '75mg' });
  await refillAfter(server, 30);

  expect(await refillsOf(team)).toMatchObject([{ items: [{ name: 'Aspirin 75mg' }] }]);
});

test('a stopped strength does not refill as another strength', async ({ server, team }) => {
  const stopped = await prescribe(team);
  await monthly(team, { items: [itemFrom(stopped, 30)] });

  await stop(team, stopped);
  await prescribe(team, { strength: '150 mg' });
  await refillAfter(server, 30);

  expect(await refillsOf(team)).toEqual([]);
});

test('a stopped duplicate does not refill beside the current prescription', async ({
  server,
  team,
}) => {
  const [current, duplicate] = [await prescribe(team), await prescribe(team)];
  await monthly(team, { items: [itemFrom(current, 30), itemFrom(duplicate, 30)] });

  await stop(team, duplicate);
  await refillAfter(server, 30);

  expect(await refillsOf(team)).toMatchObject([{ items: [{ prescriptionId: current.id }] }]);
});

test('with every drug stopped, nothing is ordered and the schedule ends', async ({
  server,
  team,
}) => {
  const aspirin = await prescribe(team);
  const order = await monthly(team, { items: [{ name: 'Blood thinner', rxcui: '1191', qty: 30 }] });

  await stop(team, aspirin);
  await refillAfter(server, 30);

  expect(await refillsOf(team)).toEqual([]);
  expect(await reload(team, order)).toMatchObject({ refillEveryDays: null, nextRefillAt: null });
});

test.for(['paused', 'discharged'])(
  'a %s patient gets no refill until active again, and then at their present address',
  async (status, { server, team }) => {
    await monthly(team);
    await changePatient(team, { status });
    await refillAfter(server, 65);
    expect(await refillsOf(team)).toEqual([]);

    await changePatient(team, { status: 'active', address: '2 Lake Road, Udaipur' });
    await orderRefills(server.services);
    expect(await refillsOf(team)).toMatchObject([{ address: '2 Lake Road, Udaipur' }]);
  },
);

test('switched off, nothing is ordered; switched on, it counts from the last order', async ({
  server,
  team,
}) => {
  const order = await monthly(team);
  await refillAfter(server, 30);
  await setRefill(team, order, { refillEveryDays: null });
  await refillAfter(server, 40);

  const refills = await refillsOf(team);
  expect(refills).toHaveLength(1);
  expect(await setRefill(team, order, { refillEveryDays: 60 })).toMatchObject({
    nextRefillAt: dayAfter(order, 90),
  });
  await expect(setRefill(team, refills[0], { refillEveryDays: 30 })).rejects.toThrow(
    'not_editable',
  );
});

test("cancelling stops the original's schedule only when asked to", async ({ server, team }) => {
  const cancel = ({ id }, body) => team.patient.call(ordersApi.cancel, { params: { id }, body });
  const order = await monthly(team);

  await cancel(order, { stopRefill: false });
  await refillAfter(server, 30);
  const [refill] = await refillsOf(team);
  await cancel(refill, { stopRefill: true });
  await refillAfter(server, 30);

  expect(await refillsOf(team)).toMatchObject([{ status: 'cancelled' }]);
  expect(await reload(team, order)).toMatchObject({ nextRefillAt: null });
});

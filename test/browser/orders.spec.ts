import { ordersApi } from '@dilasa/core/orders';
import { dayOf, shiftDay } from '@dilasa/core/time';
import { orderRefills } from '@dilasa/server/orders/refills';
import { placeOrder } from '../support/orders';
import { prescribe } from '../support/plan';
import { DESK, expect, expectAccessible, test } from './support';

const clickButton = (container, name) => container.getByRole('button', { name }).click();
const listOrders = async (team) => (await team.patient.call(ordersApi.list)).items;

test('acceptance check 9: a refill due today creates a requested order, and nextRefillAt moves 30 days', async ({
  open,
  server,
  team,
}) => {
  const today = dayOf(server.clock.now());
  const page = await open(team.patient, '/care/orders');
  await expect(page.getByText('No orders yet')).toBeVisible();

  const original = await placeOrder(team, { refillEveryDays: 30, nextRefillAt: today });
  await orderRefills(server.services);

  await expect(page.getByRole('button', { name: /Refill ·.*Requested/ })).toBeVisible();
  expect(await listOrders(team)).toMatchObject([
    { status: 'requested', refillOfId: original.id },
    { id: original.id, nextRefillAt: shiftDay(today, 30) },
  ]);
});

test('the order form submits a prescribed medicine, a searched one and a refill schedule', async ({
  open,
  team,
}) => {
  const aspirin = await prescribe(team);
  const page = await open(team.patient, '/care');

  await clickButton(page, 'Order medicines');
  await page.getByRole('checkbox', { name: 'Aspirin 75 mg' }).click();
  await page.getByRole('textbox', { name: 'Quantity of Aspirin 75 mg' }).fill('३४');
  await clickButton(page, 'Quantity of Aspirin 75 mg: one more');
  await clickButton(page, 'Search for a medicine');
  await page.getByLabel('Medicine or brand').fill('ibuprofen');
  await clickButton(page, /^Ibuprofen(?! \/)/);
  await page.getByRole('textbox', { name: 'Strength' }).fill('400 mg');
  await page.getByRole('switch', { name: 'Automatic refill' }).click();
  await expectAccessible(page);
  await clickButton(page, 'Place order');

  await expect(page.getByText('Waiting for your care manager to confirm')).toBeVisible();
  const expectedItems = [
    { prescriptionId: aspirin.id, qty: 35 },
    { name: 'Ibuprofen 400 mg', qty: 10 },
  ];
  expect(await listOrders(team)).toMatchObject([{ items: expectedItems, refillEveryDays: 30 }]);
});

test('a flagged order is counted in the queue until it is confirmed with a discount', async ({
  open,
  team,
}) => {
  const page = await open(team.careManager, '/queues', DESK);
  const ordersTab = page.getByRole('tab', { name: 'Orders' });
  await ordersTab.click();
  await expect(page.getByText('No new orders')).toBeVisible();

  await placeOrder(team);
  await expect(ordersTab).toContainText('1');
  await clickButton(page, /Ramesh Sharma.*No prescription/);
  await clickButton(page, 'Confirm order');
  await page.getByRole('textbox', { name: 'Discount' }).fill('15%');
  await clickButton(page.getByRole('dialog'), 'Confirm order');

  await expect(page.getByText('15% discount')).toBeVisible();
  await expect(ordersTab).toHaveText('Orders');
});

test('cancelling an order offers to stop its refill', async ({ open, team }) => {
  const order = await placeOrder(team, { refillEveryDays: 30 });
  const page = await open(team.patient, `/care/orders/${order.id}`);

  await clickButton(page, 'Cancel order');
  await page.getByRole('checkbox', { name: 'Stop the automatic refill too' }).click();
  await clickButton(page.getByRole('dialog'), 'Cancel order');

  await expect(page.getByText('This order was cancelled')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Automatic refill' })).not.toBeChecked();
});

test('booking a lab visit confirms its order', async ({ open, team }) => {
  const order = await placeOrder(team, { kind: 'lab_test', items: [{ name: 'HbA1c', qty: 1 }] });
  const page = await open(team.careManager, `/queues/orders/${order.id}`);

  await clickButton(page, 'Book the visit');
  await clickButton(page, 'Next week');
  await page
    .getByRole('radio', { name: /\d:\d\d/ })
    .last()
    .click();
  await clickButton(page.getByRole('dialog'), /^Book/);

  await expect(page.getByRole('button', { name: /Lab test.*Scheduled/ })).toBeVisible();
  expect(await listOrders(team)).toMatchObject([{ status: 'confirmed' }]);
});

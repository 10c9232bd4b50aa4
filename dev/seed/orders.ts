import { randomUUID } from 'node:crypto';
import {
  itemFrom,
  orderSteps,
  supplyOf,
  type NewOrder,
  type Order,
  type OrderItem,
  type OrderStep,
} from '@dilasa/core/orders';
import { after, before, DAY, dayOf, HOUR, momentOn, shiftDay } from '@dilasa/core/time';
import { bookAppointment } from '@dilasa/server/appointments/book';
import { only } from '@dilasa/server/db/rows';
import { cancelOrder, changeOrder } from '@dilasa/server/orders/change';
import { placeOrder } from '@dilasa/server/orders/place';
import { refillIfDue } from '@dilasa/server/orders/refills';
import { orders } from '@dilasa/server/orders/tables';
import { currentPrescriptions } from '@dilasa/server/prescriptions/list';
import type { Work } from '@dilasa/server/work';
import { eq } from 'drizzle-orm';
import type { PatientKey } from '../samples/people';
import { access, at, sampleUser, type Seed } from './seed';

const CARE_MANAGER = 'anita';
const STATUS_INTERVAL_MS = 2 * HOUR;
const UNPRESCRIBED_ITEM: OrderItem = {
  name: 'Ibuprofen (Brufen) 400 mg',
  rxcui: '5640',
  qty: 10,
  prescriptionId: null,
};

const backdateWork = (work: Work, ageMs: number) => at(work, before(work.now, ageMs));

async function createOrder(work: Work, patient: PatientKey, order: Omit<NewOrder, 'id'>) {
  return placeOrder(work, await access(work, patient, patient), { id: randomUUID(), ...order });
}

/** Returns an item for each daily prescription that is current at `work.now`. */
async function getPrescribedItems(work: Work, patient: PatientKey) {
  const { id } = await sampleUser(work, patient);
  const prescriptions = await currentPrescriptions(work, id);
  return prescriptions
    .filter(({ doses }) => doses !== null)
    .map((prescription) => itemFrom(prescription, supplyOf(prescription, dayOf(work.now))));
}

async function createMedicineOrder(work: Work, patient: PatientKey, extraItems: OrderItem[] = []) {
  const items = [...(await getPrescribedItems(work, patient)), ...extraItems];
  return createOrder(work, patient, { kind: 'medicine', items });
}

function createLabOrder(work: Work, patient: PatientKey, testNames: string[]) {
  const items = testNames.map((name) => ({ name, qty: 1, rxcui: null, prescriptionId: null }));
  return createOrder(work, patient, { kind: 'lab_test', items });
}

/** Moves a `requested` order through each status up to `targetStatus`. */
async function advanceOrder(
  work: Work,
  patient: PatientKey,
  order: Pick<Order, 'id' | 'createdAt'>,
  targetStatus: OrderStep,
) {
  const managerAccess = await access(work, CARE_MANAGER, patient);
  const statuses = orderSteps.slice(1, orderSteps.indexOf(targetStatus) + 1);
  for (const [index, status] of statuses.entries()) {
    const changedAt = after(order.createdAt, (index + 1) * STATUS_INTERVAL_MS);
    await changeOrder(at(work, changedAt), managerAccess, order.id, { status, discountPct: 15 });
  }
}

/** Creates a delivered order whose first refill is due at `work.now`, and returns that refill. */
async function createRefill(work: Work, patient: PatientKey) {
  const originalWork = backdateWork(work, 27 * DAY);
  const original = await createOrder(originalWork, patient, {
    kind: 'medicine',
    items: await getPrescribedItems(originalWork, patient),
    refillEveryDays: 30,
    nextRefillAt: dayOf(work.now),
  });
  await advanceOrder(work, patient, original, 'delivered');

  const { circle } = await access(work, patient, patient);
  await refillIfDue(work, circle, original);
  return only(await work.db.select().from(orders).where(eq(orders.refillOfId, original.id)));
}

async function bookLabVisit(work: Work, patient: PatientKey, order: Order) {
  const managerAccess = await access(work, CARE_MANAGER, patient);
  const appointment = await bookAppointment(work, managerAccess, {
    patientId: order.patientId,
    kind: 'lab_test',
    startAt: momentOn(shiftDay(dayOf(work.now), 9), 7, 30).toISOString(),
    note: order.items.map(({ name }) => name).join(', '),
  });
  await changeOrder(work, managerAccess, order.id, {
    status: 'confirmed',
    discountPct: 20,
    appointmentId: appointment.id,
  });
}

async function createCancelledOrder(work: Work, patient: PatientKey) {
  const order = await createMedicineOrder(work, patient);
  const patientAccess = await access(work, patient, patient);
  await cancelOrder(at(work, after(work.now, HOUR)), patientAccess, order.id, {
    stopRefill: false,
  });
}

/** Seeds an order in every status, two refills, a flagged medicine and a lab visit. */
export const seedOrders: Seed = async (work) => {
  const refill = await createRefill(backdateWork(work, DAY), 'ramesh');
  await advanceOrder(work, 'ramesh', refill, 'dispatched');

  const testNames = ['HbA1c', 'Kidney function test'];
  const labOrder = await createLabOrder(backdateWork(work, 5 * HOUR), 'ramesh', testNames);
  await bookLabVisit(backdateWork(work, 4 * HOUR), 'ramesh', labOrder);

  await createRefill(backdateWork(work, HOUR), 'kamla');
  await createMedicineOrder(backdateWork(work, 3 * HOUR), 'gurpreet', [UNPRESCRIBED_ITEM]);
  await createLabOrder(backdateWork(work, 2 * HOUR), 'joseph', ['Electrolytes', 'NT-proBNP']);

  await createCancelledOrder(backdateWork(work, 6 * DAY), 'farida');
  const medicineOrder = await createMedicineOrder(backdateWork(work, 6 * HOUR), 'farida');
  await advanceOrder(work, 'farida', medicineOrder, 'confirmed');
};

import { itemFrom, type NewOrder, type OrderItem } from '@dilasa/core/orders';
import { dayOf } from '@dilasa/core/time';
import { eq } from 'drizzle-orm';
import type { InCircle } from '../access/policy';
import { isReplay } from '../db/replay';
import { only } from '../db/rows';
import { invalid } from '../http/refusal';
import { patients } from '../patients/tables';
import { prescriptions } from '../prescriptions/tables';
import type { Work } from '../work';
import { loadOrder } from './load';
import { reaching, recordOrder } from './record';
import { scheduleOf } from './schedule';
import { orders } from './tables';

export const homeAddress = async ({ db }: Work, patientId: string) =>
  only(await db.select().from(patients).where(eq(patients.id, patientId))).address;

async function namedByPrescription({ db }: Work, patientId: string, items: OrderItem[]) {
  const theirs = await db
    .select()
    .from(prescriptions)
    .where(eq(prescriptions.patientId, patientId));
  return items.map((item, index) => {
    if (!item.prescriptionId) return item;
    const prescription = theirs.find(({ id }) => id === item.prescriptionId);
    if (!prescription) throw invalid(`items.${index}.prescriptionId`, 'invalid');
    return itemFrom(prescription, item.qty);
  });
}

export async function placeOrder(work: Work, access: InCircle, request: NewOrder) {
  const { patientId } = access.circle;
  const { id, kind, address, refillEveryDays } = request;
  const items = await namedByPrescription(work, patientId, request.items);
  const values = { id, patientId, kind, items, address, refillEveryDays };
  if (await isReplay(work.db, orders, values)) return loadOrder(work, id);
  if (kind !== 'medicine' && refillEveryDays) throw invalid('refillEveryDays', 'invalid');

  await work.db.insert(orders).values({
    ...values,
    address: address ?? (await homeAddress(work, patientId)),
    ...reaching(work, 'requested', access.actor.role),
    ...scheduleOf(work, request, dayOf(work.now)),
    createdAt: work.now,
  });
  return recordOrder(work, access, 'order_placed', id);
}

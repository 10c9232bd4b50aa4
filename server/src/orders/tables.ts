import { orderKinds, orderStatuses, type Order, type OrderItem } from '@dilasa/core/orders';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  jsonb,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { appointments } from '../appointments/tables';
import { instant, randomId } from '../db/columns';
import { patientId } from '../patients/tables';

export const orders = pgTable(
  'orders',
  {
    id: randomId(),
    patientId: patientId(),
    kind: text({ enum: orderKinds }).notNull(),
    items: jsonb().$type<OrderItem[]>().notNull(),
    address: text().notNull(),
    discountPct: smallint().notNull().default(0),
    status: text({ enum: orderStatuses }).notNull(),
    timeline: jsonb().$type<Order['timeline']>().notNull(),
    refillEveryDays: smallint(),
    nextRefillAt: date(),
    refillOfId: uuid().references((): AnyPgColumn => orders.id),
    /** On a refill: the original's `nextRefillAt` that it answers. */
    refillDueOn: date(),
    leftOut: text().array().notNull().default([]),
    appointmentId: uuid().references(() => appointments.id),
    createdAt: instant().notNull(),
  },
  (order) => [
    index('orders_by_patient').on(order.patientId, order.status, order.createdAt),
    index('orders_by_next_refill')
      .on(order.nextRefillAt)
      .where(sql`next_refill_at is not null`),
    uniqueIndex('orders_one_refill_a_period').on(order.refillOfId, order.refillDueOn),
    check('orders_discount_up_to_half', sql`discount_pct between 0 and 50`),
    check('orders_refill_with_its_day', sql`(refill_of_id is null) = (refill_due_on is null)`),
    check('orders_schedule_whole', sql`(refill_every_days is null) = (next_refill_at is null)`),
    check(
      'orders_schedule_on_original_medicines',
      sql`refill_every_days is null or (kind = 'medicine' and refill_of_id is null)`,
    ),
  ],
);

export type OrderRow = typeof orders.$inferInsert;

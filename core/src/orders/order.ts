import { z } from 'zod';
import { daySchema, idSchema, instantSchema } from '../api';
import { enrolmentSchema } from '../patients';
import { roles } from '../people';
import { checkedItemSchema, orderItemSchema } from './item';
import { refillSchema } from './refill';
import { isOpen, orderStatuses, orderSteps } from './status';

export const orderKinds = ['medicine', 'lab_test'] as const;
export type OrderKind = (typeof orderKinds)[number];

export const MAX_ORDER_ITEMS = 30;
export const MAX_DISCOUNT_PCT = 50;

export const discountSchema = z.int().min(0).max(MAX_DISCOUNT_PCT);

export const orderSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  patientName: z.string(),
  patientPhone: z.string(),
  kind: z.enum(orderKinds),
  items: z.array(checkedItemSchema),
  address: z.string(),
  discountPct: discountSchema,
  status: z.enum(orderStatuses),
  /** Each status so far. `by` is null for the request of a refill. */
  timeline: z.array(
    z.object({ status: z.enum(orderStatuses), at: instantSchema, by: z.enum(roles).nullable() }),
  ),
  refillEveryDays: z.number().nullable(),
  nextRefillAt: daySchema.nullable(),
  /** On a refill: the original order, which alone holds the schedule. */
  refillOfId: idSchema.nullable(),
  /** On a refill: the original's medicines that were no longer prescribed. */
  leftOut: z.array(z.string()),
  /** A lab test's visit. */
  appointmentId: idSchema.nullable(),
  createdAt: instantSchema,
});
export type Order = z.infer<typeof orderSchema>;

export const newOrderSchema = refillSchema.partial().extend({
  /** Makes the request safe to repeat. */
  id: idSchema,
  patientId: idSchema.optional(),
  kind: z.enum(orderKinds),
  items: z.array(orderItemSchema).min(1).max(MAX_ORDER_ITEMS),
  /** The patient's home, if left out. */
  address: enrolmentSchema.shape.address.optional(),
});
export type NewOrder = z.infer<typeof newOrderSchema>;

export const orderChangeSchema = z
  .object({ status: z.enum(orderSteps), discountPct: discountSchema, appointmentId: idSchema })
  .partial();
export type OrderChange = z.infer<typeof orderChangeSchema>;

/** The medicines with no current prescription, for as long as the order can still be stopped. */
export const flaggedItems = ({ kind, status, items }: Order) =>
  kind === 'medicine' && isOpen(status) ? items.filter(({ prescribedAs }) => !prescribedAs) : [];

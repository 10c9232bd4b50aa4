import { line, typedNumber } from '@dilasa/core/input';
import {
  DEFAULT_QTY,
  itemFrom,
  MAX_ORDER_ITEMS,
  newOrderSchema,
  orderItemSchema,
  supplyOf,
} from '@dilasa/core/orders';
import { drugName, type Drug, type Prescription } from '@dilasa/core/prescriptions';
import type { Day } from '@dilasa/core/time';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const itemDraftSchema = orderItemSchema
  .extend({
    qty: typedNumber('whole').pipe(orderItemSchema.shape.qty),
    /** Optional free text appended to `name`, because the drug reference has no strengths. */
    strength: line(40).default(''),
  })
  .transform(({ strength, ...item }) => ({ ...item, name: `${item.name} ${strength}`.trim() }));
export type ItemDraft = z.input<typeof itemDraftSchema>;

export const orderFormSchema = newOrderSchema
  .extend({ items: z.array(itemDraftSchema).min(1).max(MAX_ORDER_ITEMS) })
  .transform((order) => (order.kind === 'medicine' ? order : { ...order, refillEveryDays: null }));

export interface OrderFieldProps {
  form: UseFormReturn<z.input<typeof orderFormSchema>, unknown, z.output<typeof orderFormSchema>>;
}

export function createPrescriptionDraft(prescription: Prescription, today: Day): ItemDraft {
  const item = itemFrom(prescription, supplyOf(prescription, today));
  return { ...item, strength: '', qty: String(item.qty) };
}

export const createDrugDraft = (drug: Drug): ItemDraft => ({
  name: drug.knownAs ? `${drugName(drug)} (${drug.knownAs})` : drugName(drug),
  rxcui: drug.rxcui,
  strength: '',
  qty: String(DEFAULT_QTY),
});

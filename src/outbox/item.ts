import { idSchema, refusalSchema } from '@dilasa/core/api';
import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { stampSchema } from '@/api/clock';

/** The format on the device. An item of another version is left there, untouched. */
export const storedItemSchema = stampSchema.extend({
  version: z.literal(1),
  id: idSchema,
  kind: z.string(),
  payload: z.unknown(),
  /** Orders items of the same moment. */
  sequence: z.number(),
  /** Why the server said no. Such an item waits until its owner retries or discards it. */
  refusal: refusalSchema.omit({ message: true }).optional(),
});

export type OutboxItem<Payload = unknown> = z.infer<typeof storedItemSchema> & { payload: Payload };

export interface Owner {
  userId: string;
  queryClient: QueryClient;
}

/** One sort of thing that is saved on the device first and sent when the server can be reached. */
export interface OutboxKind<Payload = unknown> {
  /** Stored with each item. A payload that changes its shape needs a new name. */
  name: string;
  schema: z.ZodType<Payload>;
  /** How many neighbouring items one `send` may take. One, if left out. */
  batchSize?: number;
  /** Must be safe to repeat: a lost answer or a second browser tab sends an item again. */
  send(items: [OutboxItem<Payload>, ...OutboxItem<Payload>[]], owner: Owner): Promise<unknown>;
}

export const isOfKind = <Payload>(
  item: OutboxItem,
  kind: OutboxKind<Payload>,
): item is OutboxItem<Payload> => item.kind === kind.name;

export const oldestFirst = (a: OutboxItem, b: OutboxItem) =>
  Date.parse(a.at) - Date.parse(b.at) || a.sequence - b.sequence;

import { z } from 'zod';
import { problem } from './refusal';

export const idSchema = z.guid().toLowerCase();
export const idParams = z.object({ id: idSchema });

/** A moment in UTC with milliseconds, so that two of them compare as strings. */
export const instantSchema = z.iso.datetime();

/** A moment as a caller may write it, with any offset. */
export const instantInput = z.iso
  .datetime({ offset: true, abort: true })
  .refine((text) => text >= '2000', problem('too_old'))
  .refine((text) => text < '3000', problem('in_future'))
  .transform((text) => new Date(text).toISOString());

export const daySchema = z.iso
  .date({ abort: true })
  .refine((day) => day >= '1900', problem('too_old'));

export const nothingSchema = z.object({});

/** A patient may leave out their own id. */
export const patientQuery = z.object({ patientId: idSchema.optional() });

export const pageQuery = z.object({ cursor: z.string().max(200).optional() });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

import { z } from 'zod';
import { idParams, idSchema, pageOf, pageQuery, patientQuery, type Endpoints } from '../api';
import { readingBatchSchema } from './batch';
import { correctionSchema, readingSchema } from './reading';
import { readingTypes } from './vitals';

export const readingsApi = {
  save: {
    summary: 'Save readings, all or nothing. Sending an id again changes nothing',
    method: 'POST',
    path: '/readings',
    body: patientQuery.extend({ readings: readingBatchSchema }),
    response: z.object({
      items: z.array(readingSchema),
      /** Who was notified because of these readings. */
      notifiedIds: z.array(idSchema),
    }),
  },
  list: {
    summary: 'Readings of the last `days` days, oldest first',
    method: 'GET',
    path: '/readings',
    query: patientQuery.extend({
      ...pageQuery.shape,
      type: z.enum(readingTypes).optional(),
      days: z.coerce.number<number>().int().min(1).max(3660).default(30),
    }),
    response: pageOf(readingSchema),
  },
  edit: {
    summary: 'Correct your own typed reading within 24 hours. It is judged again',
    method: 'PATCH',
    path: '/readings/:id',
    params: idParams,
    body: correctionSchema,
    response: readingSchema.extend({ notifiedIds: z.array(idSchema) }),
  },
  remove: {
    summary: 'Delete your own typed reading within 24 hours; both halves of a blood pressure go',
    method: 'DELETE',
    path: '/readings/:id',
    params: idParams,
    response: readingSchema,
  },
} satisfies Endpoints;

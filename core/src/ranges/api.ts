import { z } from 'zod';
import { idParams, idSchema, instantSchema, pageOf, type Endpoints } from '../api';
import { rangeSchema, readingTypes } from '../readings';
import { rangeChangeSchema } from './change';

const vitalRangeSchema = rangeSchema.extend({
  patientId: idSchema,
  type: z.enum(readingTypes),
  setBy: idSchema,
  setByName: z.string(),
  setAt: instantSchema,
});
export type VitalRange = z.infer<typeof vitalRangeSchema>;

export const rangesApi = {
  list: {
    summary: 'The ranges that a cardiologist has set for a patient in place of the defaults',
    method: 'GET',
    path: '/patients/:id/ranges',
    params: idParams,
    response: pageOf(vitalRangeSchema),
  },
  change: {
    summary: 'Set ranges by reading type, or send null to return one to its default',
    method: 'PATCH',
    path: '/patients/:id/ranges',
    params: idParams,
    body: rangeChangeSchema,
    response: pageOf(vitalRangeSchema),
  },
} satisfies Endpoints;

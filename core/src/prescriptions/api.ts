import { z } from 'zod';
import { idParams, pageOf, pageQuery, patientQuery, type Endpoints } from '../api';
import { directionsSchema, newPrescriptionSchema, prescriptionSchema } from './prescription';

export const prescriptionsApi = {
  list: {
    summary: "A patient's current or ended prescriptions, newest first",
    method: 'GET',
    path: '/prescriptions',
    query: patientQuery.extend({
      ...pageQuery.shape,
      state: z.enum(['current', 'ended']).default('current'),
    }),
    response: pageOf(prescriptionSchema),
  },
  add: {
    summary: 'Prescribe a medicine; each dose becomes a daily task',
    method: 'POST',
    path: '/prescriptions',
    body: newPrescriptionSchema,
    response: prescriptionSchema,
  },
  change: {
    summary: "Replace a current prescription's directions; a dose that remains keeps its ticks",
    method: 'PUT',
    path: '/prescriptions/:id/directions',
    params: idParams,
    body: directionsSchema,
    response: prescriptionSchema,
  },
  stop: {
    summary: 'Stop a prescription now. Its history stays, and its tasks and refills end',
    method: 'POST',
    path: '/prescriptions/:id/stop',
    params: idParams,
    response: prescriptionSchema,
  },
} satisfies Endpoints;

import { z } from 'zod';
import { idParams, pageOf, pageQuery, type Endpoints } from '../api';
import { line, phoneInput } from '../input';
import { enrolmentSchema, patientChangeSchema } from './enrolment';
import { patientSchema, patientSummarySchema } from './patient';

export const patientsApi = {
  list: {
    summary: 'Your patients, by worst open severity, then count, then oldest alert',
    method: 'GET',
    path: '/patients',
    query: pageQuery.extend({ search: line(80).optional() }),
    response: pageOf(patientSummarySchema).extend({ total: z.number(), withAlerts: z.number() }),
  },
  get: {
    summary: 'A patient with their care team, ranges and latest vitals',
    method: 'GET',
    path: '/patients/:id',
    params: idParams,
    response: patientSchema,
  },
  findCaregiver: {
    summary: 'The name of the caregiver who already has this phone, to confirm before linking them',
    method: 'POST',
    path: '/caregivers/find',
    body: z.object({ phone: phoneInput }),
    response: z.object({ name: z.string().nullable() }),
  },
  enrol: {
    summary: 'Enrol a patient; the caller becomes their care manager',
    method: 'POST',
    path: '/patients',
    body: enrolmentSchema,
    response: patientSchema,
  },
  change: {
    summary:
      'Change a profile. The risk level is for the cardiologist, the rest for the care manager',
    method: 'PATCH',
    path: '/patients/:id',
    params: idParams,
    body: patientChangeSchema,
    response: patientSchema,
  },
} satisfies Endpoints;

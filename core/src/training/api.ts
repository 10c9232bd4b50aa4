import { z } from 'zod';
import { idParams, instantInput, pageOf, type Endpoints } from '../api';
import { standingSchema, trainingModuleSchema } from './module';
import { progressReportSchema } from './progress';

export const trainingApi = {
  list: {
    summary: "Every training module in the caller's language, with the caller's progress",
    method: 'GET',
    path: '/modules',
    response: pageOf(trainingModuleSchema),
  },
  report: {
    summary: 'Report your place in a module, or answers; of each part, the newest is kept',
    method: 'PATCH',
    path: '/modules/:id/progress',
    params: idParams,
    body: progressReportSchema,
    response: trainingModuleSchema,
  },
  complete: {
    summary: 'Mark a module complete, now or at a time while offline; a repeat changes nothing',
    method: 'POST',
    path: '/modules/:id/complete',
    params: idParams,
    body: z.object({ completedAt: instantInput.optional() }),
    response: trainingModuleSchema,
  },
  ofCaregiver: {
    summary: "How far a patient's caregiver is with each module; empty with no caregiver",
    method: 'GET',
    path: '/patients/:id/training',
    params: idParams,
    response: pageOf(standingSchema),
  },
} satisfies Endpoints;

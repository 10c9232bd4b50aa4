import { z } from 'zod';
import { instantSchema, type Endpoints } from '../api';

export const DEFAULT_AMBULANCE_NUMBER = '108';

export const programmeApi = {
  get: {
    summary:
      "The programme's ambulance number, and the server's time for correcting a phone's clock",
    method: 'GET',
    path: '/programme',
    response: z.object({ ambulanceNumber: z.string(), now: instantSchema }),
  },
  health: {
    summary: '200 only while the database, the job runner and the relay of socket events work',
    method: 'GET',
    path: '/health',
    response: z.object({ status: z.literal('ok') }),
  },
} satisfies Endpoints;

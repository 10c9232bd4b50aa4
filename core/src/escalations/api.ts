import { z } from 'zod';
import { idParams, pageOf, pageQuery, patientQuery, type Endpoints } from '../api';
import {
  escalationDetailSchema,
  escalationSchema,
  escalationStatuses,
  newEscalationSchema,
  newNoteSchema,
} from './escalation';

export const escalationsApi = {
  list: {
    summary: "One patient's escalations or all of yours, newest first",
    method: 'GET',
    path: '/escalations',
    query: patientQuery.extend({
      ...pageQuery.shape,
      status: z.enum(escalationStatuses).optional(),
    }),
    response: pageOf(escalationSchema).extend({ openCount: z.number() }),
  },
  get: {
    summary: 'An escalation with its notes and the people whom it notified',
    method: 'GET',
    path: '/escalations/:id',
    params: idParams,
    response: escalationDetailSchema,
  },
  open: {
    summary: 'Open an escalation by hand',
    method: 'POST',
    path: '/escalations',
    body: newEscalationSchema,
    response: escalationDetailSchema,
  },
  addNote: {
    summary: 'Add a note to an escalation',
    method: 'POST',
    path: '/escalations/:id/notes',
    params: idParams,
    body: newNoteSchema,
    response: escalationDetailSchema,
  },
  close: {
    summary: 'Close an escalation with a note, which resolves its alert too',
    method: 'POST',
    path: '/escalations/:id/close',
    params: idParams,
    body: newNoteSchema,
    response: escalationDetailSchema,
  },
} satisfies Endpoints;

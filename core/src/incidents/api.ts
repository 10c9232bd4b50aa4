import { z } from 'zod';
import {
  idParams,
  idSchema,
  instantInput,
  pageOf,
  pageQuery,
  patientQuery,
  type Endpoints,
} from '../api';
import { line, paragraph } from '../input';
import { emergencyCardSchema } from './emergency-card';
import { incidentSchema, incidentTriggers, protocolSteps } from './incident';

export const MAX_SYMPTOMS = 20;

const detailsSchema = z.object({
  symptoms: z.array(line(200)).max(MAX_SYMPTOMS).optional(),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
  /** When the phone got the coordinates; now, if left out. */
  locatedAt: instantInput.optional(),
});
export type IncidentDetails = z.infer<typeof detailsSchema>;

const sosSchema = detailsSchema.extend({
  ...patientQuery.shape,
  id: idSchema,
  trigger: z.enum(incidentTriggers),
  status: z.enum(['countdown', 'raised']).optional(),
});
export type Sos = z.infer<typeof sosSchema>;

export const outcomeInput = paragraph(500).min(1);

const incidentChangeSchema = detailsSchema.extend({
  status: z.enum(['cancelled', 'raised', 'responding', 'closed']).optional(),
  outcome: outcomeInput.optional(),
});
export type IncidentChange = z.infer<typeof incidentChangeSchema>;

export const incidentsApi = {
  open: {
    summary:
      'Send an SOS. The answer is the live incident, which may have another id. ' +
      'Sending the id again is safe, and with `raised` ends its countdown',
    method: 'POST',
    path: '/incidents',
    body: sosSchema,
    response: incidentSchema,
  },
  list: {
    summary: 'Incidents that you may see, newest first',
    method: 'GET',
    path: '/incidents',
    query: patientQuery.extend({ ...pageQuery.shape, state: z.enum(['live', 'ended']).optional() }),
    response: pageOf(incidentSchema),
  },
  get: {
    summary: 'One incident with its timeline',
    method: 'GET',
    path: '/incidents/:id',
    params: idParams,
    response: incidentSchema,
  },
  change: {
    summary:
      'The patient cancels, raises or adds details; a care manager responds, then closes with ' +
      'an outcome. A late cancel joins the timeline and leaves the incident raised',
    method: 'PATCH',
    path: '/incidents/:id',
    params: idParams,
    body: incidentChangeSchema,
    response: incidentSchema,
  },
  markSeen: {
    summary: 'Tell the patient that you have seen their SOS',
    method: 'POST',
    path: '/incidents/:id/seen',
    params: idParams,
    response: incidentSchema,
  },
  tickStep: {
    summary: 'Tick or untick a step of the emergency protocol',
    method: 'PUT',
    path: '/incidents/:id/steps/:step',
    params: idParams.extend({ step: z.enum(protocolSteps) }),
    body: z.object({ done: z.boolean() }),
    response: incidentSchema,
  },
  card: {
    summary: "The emergency card of an incident's patient",
    method: 'GET',
    path: '/incidents/:id/card',
    params: idParams,
    response: emergencyCardSchema,
  },
} satisfies Endpoints;

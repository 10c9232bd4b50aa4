import { z } from 'zod';
import { idParams, idSchema, instantSchema, pageOf, patientQuery, type Endpoints } from '../api';
import { line } from '../input';

export const deviceKinds = ['bp', 'tracker', 'glucometer', 'scale', 'ecg', 'oximeter'] as const;
export type DeviceKind = (typeof deviceKinds)[number];

const deviceSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  kind: z.enum(deviceKinds),
  serial: z.string(),
  pairedAt: instantSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const devicesApi = {
  list: {
    summary: "A patient's devices: the one of each kind that was paired last",
    method: 'GET',
    path: '/devices',
    query: patientQuery,
    response: pageOf(deviceSchema),
  },
  pair: {
    summary: 'Record a paired device. Pairing a serial again answers with the same device',
    method: 'POST',
    path: '/devices',
    body: z.object({ kind: z.enum(deviceKinds), serial: line(64).min(1) }),
    response: deviceSchema,
  },
  unpair: {
    summary: 'Unpair a device. Its readings stay',
    method: 'DELETE',
    path: '/devices/:id',
    params: idParams,
    response: deviceSchema,
  },
} satisfies Endpoints;

import { deviceKinds } from '@dilasa/core/devices';
import { pgTable, text, unique } from 'drizzle-orm/pg-core';
import { instant, randomId } from '../db/columns';
import { patientId } from '../patients/tables';

export const devices = pgTable(
  'devices',
  {
    id: randomId(),
    patientId: patientId(),
    kind: text({ enum: deviceKinds }).notNull(),
    serial: text().notNull(),
    pairedAt: instant().notNull(),
    unpairedAt: instant(),
  },
  (device) => [
    unique('devices_one_a_serial').on(device.patientId, device.kind, device.serial),
    unique('devices_with_owner').on(device.id, device.patientId),
  ],
);

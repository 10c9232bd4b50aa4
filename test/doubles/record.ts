import { randomUUID } from 'node:crypto';
import type { Alert } from '@dilasa/core/alerts';
import type { Message } from '@dilasa/core/chat';
import type { Device } from '@dilasa/core/devices';
import type { Incident } from '@dilasa/core/incidents';
import type { Role, User } from '@dilasa/core/people';
import type { Diary } from '@dilasa/core/plan';
import type { Prescription } from '@dilasa/core/prescriptions';
import { DEFAULT_RANGES, type Reading } from '@dilasa/core/readings';
import { shortModule } from './module';

const person = (role: Role, name: string, phone: string): User & { token: string } => ({
  id: randomUUID(),
  role,
  name,
  phone,
  language: 'en',
  createdAt: new Date().toISOString(),
  token: randomUUID(),
});

/** A patient who was enrolled just now, and the people around them. */
export const emptyRecord = () => ({
  team: {
    patient: person('patient', 'Ramesh Sharma', '+919000000101'),
    caregiver: person('caregiver', 'Priya Sharma', '+919000000201'),
    cardiologist: person('cardiologist', 'Dr. Meera Iyer', '+919000000001'),
    coach: person('coach', 'Kavita Menon', '+919000000002'),
    careManager: person('care_manager', 'Anita Rao', '+919000000003'),
  },
  /** The last sign-in code of each phone. */
  codes: new Map<string, string>(),
  ranges: { ...DEFAULT_RANGES },
  devices: [] as Device[],
  readings: [] as Reading[],
  /** Newest first, as are incidents and messages. */
  alerts: [] as Alert[],
  incidents: [] as Incident[],
  messages: [] as Message[],
  /** The last message position read, by user id. */
  readMarks: new Map<string, number>(),
  prescriptions: [] as Prescription[],
  diary: { items: [], ticks: [], pauses: [] } as Diary,
  modules: [shortModule('Measuring BP'), shortModule('Heart medicines')],
});

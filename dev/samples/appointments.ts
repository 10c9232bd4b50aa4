import type { AppointmentKind } from '@dilasa/core/appointments';
import type { PatientKey } from './people';

export interface SampleAppointment {
  patient: PatientKey;
  kind: AppointmentKind;
  /** From today. */
  days: number;
  hour: number;
  note?: string;
  /** How it went, if its time has passed. Left out, it took place. */
  outcome?: 'missed' | 'oneSided' | 'unmarked';
}

const FASTING =
  'Lipid profile and HbA1c, collected at home. Eat nothing after 10 pm the night before.';

export const sampleAppointments: SampleAppointment[] = [
  { patient: 'ramesh', kind: 'clinic', days: -16, hour: 12 },
  { patient: 'ramesh', kind: 'coaching', days: -6, hour: 16 },
  { patient: 'ramesh', kind: 'coaching', days: 2, hour: 16, note: 'Keep your food diary at hand.' },
  { patient: 'ramesh', kind: 'lab_test', days: 5, hour: 8, note: FASTING },
  { patient: 'subir', kind: 'teleconsult', days: -1, hour: 11, outcome: 'missed' },
  { patient: 'kamla', kind: 'coaching', days: -2, hour: 15, outcome: 'oneSided' },
  { patient: 'gopal', kind: 'lab_test', days: -1, hour: 8, note: FASTING, outcome: 'unmarked' },
  {
    patient: 'farida',
    kind: 'clinic',
    days: 0,
    hour: 12,
    note: 'Room 4, Cardiology. Bring all your medicines.',
  },
  { patient: 'bhavesh', kind: 'coaching', days: 0, hour: 11 },
  { patient: 'anil', kind: 'coaching', days: 0, hour: 17 },
  { patient: 'gurpreet', kind: 'teleconsult', days: 0, hour: 16 },
  { patient: 'lakshmi', kind: 'clinic', days: 1, hour: 11, note: 'Echo first, then Room 4.' },
  { patient: 'kamla', kind: 'teleconsult', days: 1, hour: 15 },
  { patient: 'venkat', kind: 'coaching', days: 1, hour: 12 },
  { patient: 'tenzin', kind: 'clinic', days: 3, hour: 14, note: 'Pacemaker check.' },
];

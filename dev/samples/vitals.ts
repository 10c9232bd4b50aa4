import type { ReadingType } from '@dilasa/core/readings';
import { DAY, HOUR, MINUTE } from '@dilasa/core/time';
import type { PatientKey } from './people';

export type Values = Partial<Record<ReadingType, number>>;

/** Where a patient's values have settled by now, and what stands out from that. */
export interface Course {
  bloodPressure: [systolic: number, diastolic: number];
  heartRate: number;
  spo2: number;
  weight: number;
  steps: number;
  /** Fasting; only those with diabetes measure it daily. */
  glucose?: number;
  /** How long they have measured nothing. */
  silentFor?: number;
  /** Measurements out of range, and how long ago. */
  episodes?: { ago: number; values: Values }[];
}

const bloodPressure = (ago: number, systolic: number, diastolic: number) => ({
  ago,
  values: { systolic, diastolic },
});

export const courses: Record<PatientKey, Course> = {
  ramesh: {
    bloodPressure: [126, 79],
    heartRate: 73,
    spo2: 97,
    weight: 71.4,
    steps: 4600,
    glucose: 124,
    episodes: [
      bloodPressure(61 * DAY, 152, 92),
      { ago: 44 * DAY, values: { glucose: 204 } },
      bloodPressure(22 * DAY, 144, 86),
      bloodPressure(5 * DAY, 149, 88),
    ],
  },
  farida: {
    bloodPressure: [122, 76],
    heartRate: 84,
    spo2: 96,
    weight: 58.2,
    steps: 2400,
    episodes: [
      { ago: 34 * DAY, values: { heart_rate: 124 } },
      bloodPressure(9 * DAY, 94, 56),
      { ago: 50 * MINUTE, values: { heart_rate: 118 } },
    ],
  },
  joseph: {
    bloodPressure: [110, 70],
    heartRate: 78,
    spo2: 95,
    weight: 76.8,
    steps: 1900,
    episodes: [
      { ago: 40 * DAY, values: { spo2: 91 } },
      { ago: 55 * MINUTE, values: { weight: 79.4 } },
      { ago: 35 * MINUTE, values: { spo2: 88 } },
    ],
  },
  gurpreet: {
    bloodPressure: [129, 82],
    heartRate: 70,
    spo2: 98,
    weight: 68.5,
    steps: 3800,
    episodes: [
      bloodPressure(52 * DAY, 158, 94),
      bloodPressure(17 * DAY, 147, 91),
      bloodPressure(26 * HOUR, 151, 93),
      bloodPressure(40 * MINUTE, 156, 96),
    ],
  },
  anil: { bloodPressure: [118, 76], heartRate: 66, spo2: 98, weight: 79.3, steps: 7800 },
  lakshmi: { bloodPressure: [116, 72], heartRate: 72, spo2: 98, weight: 56.9, steps: 5200 },
  gopal: {
    bloodPressure: [127, 78],
    heartRate: 63,
    spo2: 96,
    weight: 66.1,
    steps: 3500,
    glucose: 138,
    episodes: [{ ago: 28 * DAY, values: { glucose: 64 } }],
  },
  subir: {
    bloodPressure: [125, 81],
    heartRate: 76,
    spo2: 97,
    weight: 82.6,
    steps: 4100,
    silentFor: 4 * DAY,
  },
  kamla: {
    bloodPressure: [128, 78],
    heartRate: 77,
    spo2: 96,
    weight: 61.7,
    steps: 2900,
    glucose: 146,
    episodes: [
      { ago: 57 * DAY, values: { glucose: 232 } },
      { ago: 12 * DAY, values: { glucose: 196 } },
    ],
  },
  bhavesh: { bloodPressure: [121, 79], heartRate: 71, spo2: 97, weight: 84.2, steps: 8600 },
  tenzin: { bloodPressure: [119, 74], heartRate: 64, spo2: 97, weight: 60.4, steps: 6100 },
  venkat: {
    bloodPressure: [128, 80],
    heartRate: 80,
    spo2: 96,
    weight: 74.9,
    steps: 3000,
    glucose: 150,
    episodes: [bloodPressure(31 * DAY, 162, 98), { ago: 45 * MINUTE, values: { glucose: 218 } }],
  },
};

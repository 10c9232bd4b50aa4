export const readingTypes = [
  'systolic',
  'diastolic',
  'heart_rate',
  'glucose',
  'weight',
  'spo2',
  'steps',
] as const;
export type ReadingType = (typeof readingTypes)[number];

/** What people measure, in display order. A blood pressure is two readings. */
export const vitals = [
  'blood_pressure',
  'heart_rate',
  'spo2',
  'glucose',
  'weight',
  'steps',
] as const;
export type Vital = (typeof vitals)[number];

export const vitalOf = (type: ReadingType): Vital =>
  type === 'systolic' || type === 'diastolic' ? 'blood_pressure' : type;

export const UNITS: Record<Vital, string> = {
  blood_pressure: 'mmHg',
  heart_rate: 'bpm',
  spo2: '%',
  glucose: 'mg/dL',
  weight: 'kg',
  steps: 'steps',
};

export const directions = ['high', 'low'] as const;
export type Direction = (typeof directions)[number];

export const severities = ['warning', 'critical'] as const;
export type Severity = (typeof severities)[number];

// Every clinical number in Dilasa. They are defaults for a programme's cardiologist to approve.
import { HOUR, MINUTE } from '../time';
import type { Range, Ranges } from './range';
import type { ReadingType } from './vitals';

/** A value outside these is a typing or device error, and is refused. */
export const VALID_VALUES: Record<ReadingType, Range> = {
  systolic: { min: 60, max: 260 },
  diastolic: { min: 30, max: 160 },
  heart_rate: { min: 25, max: 250 },
  glucose: { min: 20, max: 600 },
  weight: { min: 20, max: 300 },
  spo2: { min: 50, max: 100 },
  steps: { min: 0, max: 100_000 },
};

/** In force until the cardiologist sets the patient's own. */
export const DEFAULT_RANGES: Ranges = {
  systolic: { min: 90, max: 140 },
  diastolic: { min: 60, max: 90 },
  heart_rate: { min: 50, max: 110 },
  glucose: { min: 70, max: 180 },
  spo2: { min: 92, max: 100 },
};

/** Applies only to a value that is already outside the patient's own range. */
export const IS_CRITICAL: Partial<Record<ReadingType, (value: number) => boolean>> = {
  systolic: (value) => value >= 180 || value < 90,
  diastolic: (value) => value >= 120,
  heart_rate: (value) => value > 130 || value <= 40,
  spo2: (value) => value < 92,
  glucose: (value) => value < 54 || value >= 300,
};

/** Gaining more than this can mean that fluid is building up. */
export const WEIGHT_GAIN = { kilograms: 2, days: 3 } as const;

export const ERRATIC_RATE = {
  steady: { min: 40, max: 150 },
  readings: 3,
  window: 10 * MINUTE,
  rest: 10 * MINUTE,
} as const;

/** A device's stream notifies again only after this long, or when it is this much worse. */
export const STREAM_DAMPING = { window: 30 * MINUTE, worsePercent: 10 } as const;

/** When an unacknowledged critical alert is notified again, counted from its creation. */
export const CRITICAL_REMINDERS = [10 * MINUTE, 30 * MINUTE] as const;

export const STALE_AFTER = 48 * HOUR;

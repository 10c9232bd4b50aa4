import type { RangeChange } from '@dilasa/core/ranges';
import { VALID_VALUES } from '@dilasa/core/readings';
import { changeRanges } from '@dilasa/server/ranges/change';
import type { PatientKey } from '../samples/people';
import { access, type Seed } from './seed';

const personalRanges: [PatientKey, RangeChange][] = [
  ['ramesh', { weight: { min: 68, max: 75 }, steps: { ...VALID_VALUES.steps, min: 3500 } }],
  ['joseph', { systolic: { min: 95, max: 130 }, diastolic: { min: 60, max: 80 } }],
  ['gopal', { glucose: { min: 90, max: 180 } }],
];

export const seedRanges: Seed = async (work) => {
  for (const [patient, change] of personalRanges) {
    await changeRanges(work, await access(work, 'meera', patient), change);
  }
};

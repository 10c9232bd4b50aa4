import { describe, expect, it } from 'vitest';
import { check } from '../api';
import { entrySchema, usableValues } from './entry';

const enter = (kind, typed) => check(entrySchema(kind), typed);

describe('an entry form', () => {
  it.each([
    ['bp', { systolic: '१७०', diastolic: '९५' }, { systolic: 170, diastolic: 95 }],
    ['bp', { systolic: '120', diastolic: '80', heart_rate: ' ' }, { systolic: 120, diastolic: 80 }],
    ['bp', { systolic: '260', diastolic: '30' }, { systolic: 260, diastolic: 30 }],
    ['oximeter', { spo2: '97', heart_rate: '72' }, { spo2: 97, heart_rate: 72 }],
    ['scale', { weight: ' 72.5 ' }, { weight: 72.5 }],
    ['scale', { weight: '72,5' }, { weight: 72.5 }],
    ['tracker', { steps: '10,000' }, { steps: 10_000 }],
    ['tracker', { steps: '1,00,000' }, { steps: 100_000 }],
    ['tracker', { steps: '0' }, { steps: 0 }],
  ])('of a %s reads %o', (kind, typed, value) => {
    expect(enter(kind, typed)).toStrictEqual({ ok: true, value });
  });

  it.each([
    ['bp', { systolic: '80', diastolic: '90' }, { systolic: 'systolic_not_above_diastolic' }],
    ['bp', { systolic: '90', diastolic: '90' }, { systolic: 'systolic_not_above_diastolic' }],
    ['bp', { systolic: '120', diastolic: '' }, { diastolic: 'required' }],
    ['bp', { systolic: '261', diastolic: '' }, { systolic: 'too_high', diastolic: 'required' }],
    ['bp', { systolic: '120', diastolic: '80', heart_rate: '0' }, { heart_rate: 'too_low' }],
    ['ecg', { heart_rate: 'fast' }, { heart_rate: 'not_a_number' }],
    ['glucometer', { glucose: 'HI' }, { glucose: 'too_high' }],
    ['glucometer', { glucose: ' Lo' }, { glucose: 'too_low' }],
    ['tracker', {}, { steps: 'required' }],
  ])('of a %s refuses %o', (kind, typed, fields) => {
    expect(enter(kind, typed)).toEqual({ ok: false, fields });
  });
});

describe("a device's result", () => {
  it.each([
    ['bp', { systolic: 2047, diastolic: 2047, heart_rate: 70 }],
    ['bp', { systolic: 120 }],
    ['bp', { systolic: 80, diastolic: 90 }],
    ['oximeter', { spo2: NaN }],
    ['tracker', { heart_rate: 0 }],
  ])('from a %s of %o is to be measured again', (kind, values) => {
    expect(usableValues(kind, values)).toBeNull();
  });

  it('keeps a blood pressure whose pulse failed', () => {
    const values = { systolic: 190, diastolic: 110 };
    expect(usableValues('bp', { ...values, heart_rate: 2047 })).toEqual(values);
  });

  it("keeps a tracker's heart rate with no steps", () => {
    expect(usableValues('tracker', { heart_rate: 160 })).toEqual({ heart_rate: 160 });
  });
});

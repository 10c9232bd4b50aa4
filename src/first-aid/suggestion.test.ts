import { expect, test } from 'vitest';
import { getSuggestedCardName } from './suggestion';

test('stroke signs outrank chest pain, whose card advises aspirin', () => {
  const symptoms = ['chest_pain', 'one_sided_weakness'];
  expect(getSuggestedCardName({ trigger: 'manual', symptoms })).toBe('stroke');
});

test('an SOS without symptoms suggests no card', () => {
  expect(getSuggestedCardName({ trigger: 'manual', symptoms: [] })).toBeUndefined();
});

import { expect, test } from 'vitest';
import { getSuggestedCardName } from './suggestion';

test('stroke signs outrank chest pain, whose card advises aspirin', () => {
  const symptoms = ['chest_pain', 'one_sided_weakness'];
  expect(getSuggestedCardName({ trigger: 'manual', timeline: [], symptoms })).toBe('stroke');
});

test('an SOS without symptoms suggests no card', () => {
  expect(getSuggestedCardName({ trigger: 'manual', timeline: [], symptoms: [] })).toBeUndefined();
});

test('a fall that joins another SOS outranks its chest pain', () => {
  const timeline = [{ kind: 'repeated', trigger: 'fall' }];
  const incident = { trigger: 'erratic_hr', timeline, symptoms: ['chest_pain'] };
  expect(getSuggestedCardName(incident)).toBe('fall');
});

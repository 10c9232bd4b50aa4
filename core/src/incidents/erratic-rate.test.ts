import fc from 'fast-check';
import { expect, test } from 'vitest';
import { erraticSpell } from '.';
import { before, MINUTE } from '../time';

const NOW = '2027-01-07T10:00:00.000Z';
const ago = (minutes) => before(NOW, minutes * MINUTE);
const rates = (value, minutesAgo, source = 'device') =>
  minutesAgo.map((minutes) => ({ value, source, takenAt: ago(minutes), receivedAt: ago(minutes) }));

test.for([
  ['three fast within ten minutes', rates(151, [10, 5, 0]), 'high'],
  ['fast and slow together', [...rates(160, [4, 2]), ...rates(39, [1])], 'low'],
  ['three close together and a later fourth, in one batch', rates(160, [13, 12, 8, 0]), 'high'],
  ['only two', rates(160, [1, 0]), undefined],
  ['values on the limits', [...rates(150, [2, 1, 0]), ...rates(40, [2, 1, 0])], undefined],
  ['three spread over eleven minutes', rates(160, [11, 5, 0]), undefined],
  ['three that arrive ten minutes late', rates(160, [12, 11, 10]), undefined],
])('%s', ([, heartRates, direction]) => {
  expect(erraticSpell(heartRates, NOW)?.direction).toBe(direction);
});

test.for([
  ['a stream rests for ten minutes', rates(160, [5, 4, 3]), undefined],
  ['a stream counts again after its rest', rates(160, [1.5, 1, 0]), 'high'],
  ['the other direction does not rest', rates(35, [5, 4, 3]), 'low'],
  ['typed readings do not rest', rates(160, [5, 4, 3], 'manual'), 'high'],
  ['the earlier readings do not count again', rates(160, [14, 13, 9], 'manual'), undefined],
])('after a cancelled spell, %s', ([, heartRates, direction]) => {
  const cancelled = { direction: 'high', takenAt: ago(13), endedAt: ago(12) };
  expect(erraticSpell(heartRates, NOW, cancelled)?.direction).toBe(direction);
});

const anyRates = fc.array(
  fc
    .tuple(fc.constantFrom(39, 40, 80, 150, 151), fc.nat(20))
    .map(([value, minutesAgo]) => rates(value, [minutesAgo])[0]),
  { maxLength: 12 },
);

test('further readings never suppress a spell', () => {
  fc.assert(
    fc.property(anyRates, anyRates, (initial, further) => {
      fc.pre(erraticSpell(initial, NOW) !== null);
      expect(erraticSpell([...further, ...initial], NOW)).not.toBeNull();
    }),
    { numRuns: 500 },
  );
});

test('rates from 40 to 150 never affect the result', () => {
  fc.assert(
    fc.property(anyRates, (heartRates) => {
      const erraticRates = heartRates.filter(({ value }) => value < 40 || value > 150);
      expect(erraticSpell(heartRates, NOW)).toEqual(erraticSpell(erraticRates, NOW));
    }),
  );
});

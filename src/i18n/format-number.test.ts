import { expect, test } from 'vitest';
import fc from 'fast-check';
import { formatNumber } from './format-number';

test.each([
  [0, '0'],
  [999, '999'],
  [1000, '1,000'],
  [100_000, '1,00,000'],
  [72.4 - 70.1, '2.3'],
  [999.999, '1,000'],
])('%d is formatted as %s', (value, expected) => {
  expect(formatNumber(value)).toBe(expected);
});

test('a number with two decimals is formatted as Intl formats it for India', () => {
  const intlFormat = new Intl.NumberFormat('en-IN');
  fc.assert(
    fc.property(fc.integer(), (hundredths) => {
      expect(formatNumber(hundredths / 100)).toBe(intlFormat.format(hundredths / 100));
    }),
  );
});

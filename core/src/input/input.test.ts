import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nameInput, parseNumber, parsePhone } from '.';

test.for([
  ['१७०', 'whole', 170],
  [' 72.5 ', 'decimal', 72.5],
  ['72,5', 'decimal', 72.5],
  ['72.', 'decimal', 72],
  ['10,000', 'whole', 10_000],
  ['1,00,000', 'whole', 100_000],
  ['10\u00a0000', 'whole', 10_000],
  ['0', 'whole', 0],
  [' ', 'whole', 'required'],
  ['10.000', 'whole', 'ambiguous_number'],
  ['72,500', 'decimal', 'ambiguous_number'],
  ['120.5', 'whole', 'not_whole'],
  ['120 80', 'whole', 'not_a_number'],
  ['1e2', 'whole', 'not_a_number'],
])('"%s" as a %s number is %s', ([typed, kind, expected]) => {
  expect(parseNumber(typed, kind)).toBe(expected);
});

test('a whole number reads the same in every grouping and script', () => {
  const locale = fc.constantFrom('en-IN', 'en-US', 'fr-FR', 'hi-IN-u-nu-deva');
  fc.assert(
    fc.property(fc.nat(10_000_000), locale, (value, name) => {
      expect(parseNumber(value.toLocaleString(name), 'whole')).toBe(value);
    }),
  );
});

test.for([
  ['+91 98765 43210', '+919876543210'],
  ['098765-43210', '+919876543210'],
  ['919876543210', '+919876543210'],
  ['\u202a(+91) ९८७६५ ४३२१०\u202c', '+919876543210'],
  ['9198765432', '+919198765432'],
  ['+1 416 555 0123', '+14165550123'],
  ['98765', null],
  ['call 9876543210', null],
])('the phone "%s" is %s', ([typed, expected]) => {
  expect(parsePhone(typed)).toBe(expected);
});

test('a name loses stray spaces and control characters, and keeps its script', () => {
  expect(nameInput.parse('  रमेश\u0000 \n शर्मा\u202e ')).toBe('रमेश शर्मा');
});

import { expect, test } from '@jest/globals';
import { parsePhone, toAsciiDigits } from '@dilasa/core/input';
import fc from 'fast-check';
import { maskPhone, namesCountry } from '@/ui/form/phone-mask';

const keyByKey = (text: string) => [...text].reduce((shown, key) => maskPhone(shown + key), '');

test.each([
  ['9876543210', '98765 43210', '+919876543210', false],
  ['+91 98765 43210', '+91 98765 43210', '+919876543210', true],
  ['098765-43210', '098765 43210', '+919876543210', false],
  ['919876543210', '91 98765 43210', '+919876543210', true],
  ['0091 98765 43210', '00919876543210', '+919876543210', true],
  ['Mob: (+91) 98765.43210', '+91 98765 43210', '+919876543210', true],
  ['\u202a+91 ९८७६५ ४३२१०\u202c', '+91 98765 43210', '+919876543210', true],
  ['9198765432', '91987 65432', '+919198765432', false],
  ['+1 (416) 555-0123', '+14165550123', '+14165550123', true],
  ['+971 50 123 4567', '+971501234567', '+971501234567', true],
])('%s shows as %s, typed or pasted', (typed, shown, number, hasOwnCode) => {
  expect(maskPhone(typed)).toBe(shown);
  expect(keyByKey(typed)).toBe(shown);
  expect(parsePhone(shown)).toBe(number);
  expect(namesCountry(shown)).toBe(hasOwnCode);
});

test('the mask never drops, adds or moves a digit', () => {
  const digitsOf = (text: string) => toAsciiDigits(text).replace(/\D/g, '');
  const anyTyping = fc.string({ unit: fc.constantFrom(...'0159९+- (x'), size: 'medium' });
  fc.assert(
    fc.property(anyTyping, (typed) => {
      expect(digitsOf(maskPhone(typed))).toBe(digitsOf(typed));
    }),
    { seed: 1 },
  );
});

import { expect, test } from 'vitest';
import { codeAfterEdit } from './typed-code';

test.each([
  ['a digit', '12', '123', '123'],
  ['a letter', '12', '12a', '12'],
  ['Devanagari digits', '', '१२३४५६', '123456'],
  ['a spaced code', '', '012 345', '012345'],
  ['a whole SMS', '', 'For 5 minutes, your code is 654321.', '654321'],
  ['a backspace in a full code', '123456', '12345', '12345'],
  ['a digit after a full code', '123456', '1234569', '9'],
  ['a paste after a full code', '123456', '123456654321', '654321'],
])('the code boxes take %s', (_, before, typed, after) => {
  expect(codeAfterEdit(before, typed)).toBe(after);
});

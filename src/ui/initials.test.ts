import { expect, test } from 'vitest';
import { initialsOf } from './initials';

test.each([
  ['Ramesh Kumar Sharma', 'RS'],
  ['Dr. Meera Iyer', 'MI'],
  ['kamla', 'K'],
  ['श्रीमती कमला देवी', 'कद'],
  ['Priya 🙂', 'P'],
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

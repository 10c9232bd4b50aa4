import { removeTitle } from '@/i18n/names';

/** The first letters of a first and a last name, leaving out a title. */
export function initialsOf(name: string) {
  const letters = removeTitle(name)
    .split(/\s+/)
    .flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

const TITLE = /^(?:dr|mr|mrs|ms|smt|shri|डॉ|श्री|श्रीमती)\.?$/i;

/** The first letters of a first and a last name, leaving out a title. */
export function initialsOf(name: string) {
  const letters = name
    .split(/\s+/)
    .filter((word) => !TITLE.test(word))
    .flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

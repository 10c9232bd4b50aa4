const TITLE = /^(dr|prof|mr|mrs|ms|shri|smt|डॉ|डा|श्री|श्रीमती)(?:[.॰]\s*|\s+)(?=\S)/i;
const INITIALS = /^(?:[a-z]\.)*[a-z]\.?$/i;

export const removeTitle = (name: string) => name.replace(TITLE, '');

/** What to call someone: "Dr. Meera Iyer" is "Dr. Iyer", "K. Anita Rao" is "Anita". */
export function shortName(name: string): string {
  const title = TITLE.exec(name)?.[0] ?? '';
  const words = removeTitle(name)
    .split(' ')
    .filter((word) => !INITIALS.test(word));
  const called = title ? words.at(-1) : words[0];
  return called ? `${title.trim()} ${called}`.trim() : name;
}

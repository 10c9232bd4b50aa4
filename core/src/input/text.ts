import { z } from 'zod';

// PostgreSQL refuses NUL and lone surrogates, and direction overrides can disguise a name.
const UNPRINTABLE = /(?![\t\n])[\p{Cc}\p{Cs}\u200b\u202a-\u202e\u2066-\u2069]/gu;

const printable = (text: string) => text.replace(UNPRINTABLE, '').normalize('NFC').trim();

/** Free text that may hold line breaks, and may be empty. */
export const paragraph = (maxLength: number) => z.string().overwrite(printable).max(maxLength);

/** Free text on one line, which may be empty. */
export const line = (maxLength: number) =>
  z
    .string()
    .overwrite((text) => printable(text).replace(/\s+/g, ' '))
    .max(maxLength);

export const nameInput = line(80).min(1);

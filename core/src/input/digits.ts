const DEVANAGARI_ZERO = 0x0966;

/** Turns Devanagari and full-width digits into ASCII, and drops the invisible marks of a paste. */
export function toAsciiDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

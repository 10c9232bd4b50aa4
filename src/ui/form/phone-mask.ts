import { toAsciiDigits } from '@dilasa/core/input';
import { formatWithMask } from 'react-native-mask-input';

const MOBILE_DIGITS = 10;

function read(typed: string) {
  const text = toAsciiDigits(typed);
  const digits = text.replace(/\D/g, '');
  const plus = /^\D*\+/.test(text);
  // Ten digits that begin with 91 are a whole mobile number, not a country code and eight more.
  const indianCode = digits.startsWith('91') && (plus || digits.length > MOBILE_DIGITS);
  return { text, digits, plus, indianCode, ownCode: plus || indianCode || digits.startsWith('00') };
}

export const namesCountry = (typed: string) => read(typed).ownCode;

function leadingGroups({ digits, indianCode, ownCode }: ReturnType<typeof read>) {
  if (indianCode) return [2, 5];
  if (ownCode) return [];
  return digits.startsWith('0') ? [6] : [5];
}

/** Spaces an Indian number as it is spoken. It never drops a digit, which would change the number. */
export function maskPhone(typed: string) {
  const number = read(typed);
  const digits = (count: number) => Array.from({ length: count }, () => /\d/);
  const mask = [
    ...(number.plus ? [/\+/] : []),
    ...leadingGroups(number).flatMap((count) => [...digits(count), ' ']),
    ...digits(number.digits.length),
  ];
  return formatWithMask({ text: number.text, mask }).masked;
}

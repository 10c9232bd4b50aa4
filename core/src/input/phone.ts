import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { problem } from '../api';
import { toAsciiDigits } from './digits';

/** A typed phone number in E.164, Indian unless it names another country. */
export function parsePhone(typed: string): string | null {
  const compact = toAsciiDigits(typed).replace(/[\s()]/g, '');
  const phone = parsePhoneNumberFromString(compact, { defaultCountry: 'IN', extract: false });
  return phone?.isValid() && !phone.ext ? phone.number : null;
}

export const formatPhone = (phone: string) =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;

export const phoneInput = z
  .string()
  .trim()
  .min(1)
  .max(40, problem('invalid_phone'))
  .transform((typed, context) => {
    const phone = parsePhone(typed);
    if (phone) return phone;
    context.addIssue(problem('invalid_phone'));
    return z.NEVER;
  });

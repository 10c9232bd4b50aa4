import { z } from 'zod';
import { nothingSchema, problem, type Endpoints } from '../api';
import { phoneInput, toAsciiDigits } from '../input';
import { languages, userSchema } from '../people';
import { MINUTE, SECOND } from '../time';

export const SIGN_IN_CODE = {
  digits: 6,
  lifetime: 5 * MINUTE,
  resendAfter: 30 * SECOND,
  tries: 5,
  perPhonePerHour: 6,
} as const;

export const codeInput = z
  .string()
  .overwrite((typed) => toAsciiDigits(typed).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`), problem('invalid_code'));

export const authApi = {
  requestCode: {
    summary: 'Send a sign-in code by SMS',
    method: 'POST',
    path: '/auth/otp/request',
    body: z.object({ phone: phoneInput, language: z.enum(languages).optional() }),
    response: nothingSchema,
  },
  verifyCode: {
    summary: 'Trade a sign-in code for a token; `user` is null when not enrolled',
    method: 'POST',
    path: '/auth/otp/verify',
    body: z.object({ phone: phoneInput, code: codeInput }),
    response: z.object({ token: z.string(), user: userSchema.nullable() }),
  },
  signOut: {
    summary: 'Revoke this token',
    method: 'DELETE',
    path: '/auth/session',
    response: nothingSchema,
  },
} satisfies Endpoints;

import { SIGN_IN_CODE } from '@dilasa/core/auth';
import { toAsciiDigits } from '@dilasa/core/input';

const WHOLE_CODE = new RegExp(`\\d{${SIGN_IN_CODE.digits}}`);

export const isWholeCode = (code: string) => code.length === SIGN_IN_CODE.digits;

/** What the code boxes hold after an edit, which may be a paste of the whole SMS. */
export function codeAfterEdit(before: string, typed: string) {
  // Typing on after a full code that was refused starts a new one.
  const fresh =
    isWholeCode(before) && typed.startsWith(before) ? typed.slice(before.length) : typed;
  const text = toAsciiDigits(fresh);
  return WHOLE_CODE.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE.digits);
}

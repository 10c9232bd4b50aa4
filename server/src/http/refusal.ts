import type { FieldProblem, Refusal, RefusalCode } from '@dilasa/core/api';

const REFUSALS: Record<RefusalCode, [status: number, message: string]> = {
  invalid: [400, 'The request is not valid.'],
  too_large: [413, 'The request is too large.'],
  unauthenticated: [401, 'Sign in first.'],
  forbidden: [403, 'Your role cannot do this.'],
  not_found: [404, 'There is no such record.'],
  not_enrolled: [404, 'Awaiting enrolment by your care manager.'],
  wrong_code: [400, 'That code is not right.'],
  code_expired: [400, 'That code no longer works. Ask for a new one.'],
  resend_too_soon: [429, 'Wait 30 seconds before asking for another code.'],
  rate_limited: [429, 'Too many tries. Try again later.'],
  sms_failed: [502, 'The SMS could not be sent. Try again.'],
  phone_in_use: [409, 'That phone number already belongs to someone else.'],
  id_in_use: [409, 'That id is already in use.'],
  already_refilled: [409, 'That day already has a refill.'],
  already_saved: [409, 'That id was already saved with other values.'],
  wrong_status: [409, 'That is not possible in the present status.'],
  not_editable: [403, 'Only a typed reading can be changed, and only for 24 hours.'],
  plan_full: [409, 'A plan holds at most 100 tasks. Stop one first.'],
  slot_taken: [409, 'The patient or the host already has an appointment at that time.'],
  room_closed: [409, 'A call is open from 10 minutes before its start to 15 after its end.'],
  ticket_expired: [403, 'That ticket no longer works. Ask for a new one.'],
  unavailable: [503, 'The server cannot work right now.'],
  server_error: [500, 'Something went wrong on the server.'],
};

/** Throw it anywhere: the transaction rolls back and the caller gets the refusal. */
export class Refused extends Error {
  readonly status: number;
  readonly refusal: Refusal;

  constructor(code: RefusalCode, fields?: Refusal['fields']) {
    const [status, message] = REFUSALS[code];
    super(message);
    this.status = status;
    this.refusal = { code, message, fields };
  }
}

export const invalid = (path: string, problem: FieldProblem) =>
  new Refused('invalid', { [path]: problem });

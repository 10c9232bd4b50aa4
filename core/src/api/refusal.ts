import { z } from 'zod';

/** Every reason the server gives for saying no. The app words each in the user's language. */
export const refusalCodes = [
  'invalid',
  'too_large',
  'unauthenticated',
  'forbidden',
  'not_found',
  'not_enrolled',
  'wrong_code',
  'code_expired',
  'resend_too_soon',
  'rate_limited',
  'sms_failed',
  'phone_in_use',
  'id_in_use',
  'already_refilled',
  'already_saved',
  'wrong_status',
  'not_editable',
  'plan_full',
  'slot_taken',
  'room_closed',
  'ticket_expired',
  'unavailable',
  'server_error',
] as const;
export type RefusalCode = (typeof refusalCodes)[number];

/** What can be wrong with one field. Schemas use these as their error messages. */
export const fieldProblems = [
  'required',
  'invalid',
  'too_long',
  'too_low',
  'too_high',
  'not_a_number',
  'ambiguous_number',
  'not_whole',
  'systolic_not_above_diastolic',
  'incomplete_blood_pressure',
  'not_above_lowest',
  'not_in_mg_dl',
  'repeated',
  'in_future',
  'too_old',
  'in_past',
  'over_a_year_away',
  'invalid_phone',
  'invalid_code',
  'phone_in_use',
  'unknown_staff',
  'consent_required',
  'unit_required',
  'dose_required',
  'ends_before_start',
  'not_on_plan',
] as const;
export type FieldProblem = (typeof fieldProblems)[number];

export const refusalSchema = z.object({
  code: z.enum(refusalCodes),
  message: z.string(),
  fields: z.record(z.string(), z.enum(fieldProblems)).optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

/** Names a field problem in a schema, so that a misspelt one fails the type check. */
export const problem = (name: FieldProblem) => name;

export function problemOf(issue: z.core.$ZodIssue): FieldProblem {
  const named = fieldProblems.find((name) => name === issue.message);
  if (named) return named;
  if (issue.code === 'too_big') return issue.origin === 'number' ? 'too_high' : 'too_long';
  if (issue.code === 'too_small') return issue.origin === 'number' ? 'too_low' : 'required';
  return issue.input === undefined || issue.input === '' ? 'required' : 'invalid';
}

export type Checked<T> =
  { ok: true; value: T } | { ok: false; fields: Record<string, FieldProblem> };

/** Parses input, or gives the first problem of each field, keyed by its dotted path. */
export function check<S extends z.ZodType>(schema: S, input: unknown): Checked<z.output<S>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { ok: true, value: result.data };
  const fields: Record<string, FieldProblem> = {};
  for (const issue of result.error.issues) fields[issue.path.join('.')] ??= problemOf(issue);
  return { ok: false, fields };
}

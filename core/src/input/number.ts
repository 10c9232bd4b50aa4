import { z } from 'zod';
import type { FieldProblem } from '../api';
import { toAsciiDigits } from './digits';

const GROUPED = /^[1-9]\d{0,2}(?:[, ]\d{2,3})*[, ]\d{3}$/;
const PLAIN = /^(-?\d+)(?: ?[.,] ?(\d*))?$/;

type NumberKind = 'whole' | 'decimal';

/** Reads a number as people type it: `१७०`, ` 72,5 `, `1,00,000`. A blank is never zero. */
export function parseNumber(typed: string, kind: NumberKind): number | FieldProblem {
  const text = toAsciiDigits(typed).trim();
  if (text === '') return 'required';
  if (kind === 'whole' && GROUPED.test(text)) return Number(text.replace(/[, ]/g, ''));

  const [, whole, fraction = ''] = PLAIN.exec(text) ?? [];
  if (whole === undefined) return 'not_a_number';
  // `10.000` steps or `72,500` kg could be either thousands or a fraction.
  if (fraction.length === 3 && (kind === 'whole' || text.includes(','))) return 'ambiguous_number';

  const value = Number(`${whole}.${fraction}`);
  return kind === 'whole' && !Number.isInteger(value) ? 'not_whole' : value;
}

/** A form field that holds a typed number. */
export const typedNumber = (kind: NumberKind) =>
  z.string().transform((typed, context) => {
    const parsed = parseNumber(typed, kind);
    if (typeof parsed === 'number') return parsed;
    context.addIssue(parsed);
    return z.NEVER;
  });

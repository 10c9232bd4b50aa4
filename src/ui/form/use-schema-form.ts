import { check } from '@dilasa/core/api';
import { toNestErrors } from '@hookform/resolvers';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '@/api/api-error';

/** A form checked by one of core's schemas: it holds what was typed, and submits the clean value. */
export function useSchemaForm<Typed extends FieldValues, Clean>(
  schema: z.ZodType<Clean, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
) {
  return useForm<Typed, unknown, Clean>({
    defaultValues,
    resolver(typed, _context, options) {
      const checked = check(schema, typed);
      if (checked.ok) return { values: checked.value, errors: {} };
      const errors = Object.fromEntries(
        Object.entries(checked.fields).map(([path, message]) => [
          path,
          { type: 'schema', message },
        ]),
      );
      return { values: {}, errors: toNestErrors(errors, options) };
    },
  });
}

/** Puts a refusal's problems under their fields, and tells whether any field took one. */
export function showFieldRefusals<Typed extends FieldValues>(
  form: Pick<UseFormReturn<Typed>, 'getValues' | 'setError'>,
  error: unknown,
) {
  let shown = false;
  const problems = (error instanceof ApiError && error.fields) || {};
  for (const [path, message] of Object.entries(problems)) {
    const name = path as Path<Typed>;
    if (form.getValues(name) === undefined) continue;
    form.setError(name, { type: 'server', message }, { shouldFocus: !shown });
    shown = true;
  }
  return shown;
}

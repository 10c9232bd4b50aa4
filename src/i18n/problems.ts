import { fieldProblems } from '@dilasa/core/api';
import { useTranslation } from 'react-i18next';
import { toApiError } from '@/api/api-error';

/** Words a field's problem, such as a form error's message. Undefined when there is none. */
export function useProblemText() {
  const { t } = useTranslation();
  return (problem: string | undefined) =>
    problem && t(`errors.field.${fieldProblems.find((known) => known === problem) ?? 'invalid'}`);
}

/** Words a failed call. */
export function useErrorText() {
  const { t } = useTranslation();
  return (error: unknown) => t(`errors.call.${toApiError(error).code}`);
}

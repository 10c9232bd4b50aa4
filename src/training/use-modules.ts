import { withProgress } from '@dilasa/core/training';
import { useMemo } from 'react';
import { useUnsent } from '@/outbox/hooks';
import { useModulesQuery } from './module-queries';
import { lessonActivity, progressOf } from './progress-outbox';

/** The course with all of the caregiver's progress, sent or not. */
export function useModules() {
  const { data: saved, error, isFetching, refetch } = useModulesQuery();
  const unsent = useUnsent(lessonActivity);
  const data = useMemo(() => saved && withProgress(saved, unsent.map(progressOf)), [saved, unsent]);
  return { data, error, isFetching, refetch };
}

import { minutesLeft, standingOf, type TrainingModule } from '@dilasa/core/training';
import type { TFunction } from 'i18next';

/** With no step, a lesson opens where it was left. */
export const lessonHref = (id: string, step?: string) =>
  step ? `/lessons/${id}?step=${step}` : `/lessons/${id}`;

/** "Start, 5 min" or "Continue, 3 min left". */
export const invitationTo = (module: TrainingModule, t: TFunction) =>
  t(standingOf(module).status === 'under_way' ? 'training.continue' : 'training.start', {
    count: minutesLeft(module),
  });

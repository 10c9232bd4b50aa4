import type { Alert } from '../alerts';
import { closingSections } from './content';
import type { Lesson, Standing, TrainingModule } from './module';
import { lastActiveAt, mergeProgress } from './progress';

/** The ids of a lesson's sections, in reading order. */
export const sectionsOf = (lesson: Pick<Lesson, 'steps'>): string[] => [
  ...lesson.steps.map((step) => step.id),
  ...closingSections,
];

/** How much of the text is behind someone at this section. One since removed counts as none. */
export function shareReadAt(lesson: Pick<Lesson, 'steps'>, section: string | undefined) {
  const sections = sectionsOf(lesson);
  return (sections.findIndex((id) => id === section) + 1) / (sections.length + 1);
}

/** The section to reopen a lesson at. None if it is complete, or was left at its video. */
export function placeToResume({ progress: { place, videoSeconds }, completedAt }: TrainingModule) {
  const wasReading = place && !completedAt && place.at >= (videoSeconds?.at ?? '');
  return wasReading ? place.value : undefined;
}

export type ModuleProgress = Pick<TrainingModule, 'id' | 'progress' | 'completedAt'>;

const advance = (module: TrainingModule, made: ModuleProgress): TrainingModule => ({
  ...module,
  progress: mergeProgress(module.progress, made.progress),
  completedAt: module.completedAt ?? made.completedAt,
});

/** Adds progress known from elsewhere. Nothing newer is undone, and no completion. */
export const withProgress = (modules: TrainingModule[], made: ModuleProgress[]) =>
  modules.map((module) => made.filter(({ id }) => id === module.id).reduce(advance, module));

/** The option chosen for each question, leaving out any that an edit has removed. */
export function chosenOptions({ questions, progress }: TrainingModule) {
  return questions.flatMap((question) => {
    const option = question.options.find(({ id }) => id === progress.answers?.[question.id]?.value);
    return option ? [{ question, option, isRight: option.id === question.right }] : [];
  });
}

export function standingOf(module: TrainingModule): Standing {
  const { id, title, icon, completedAt, progress } = module;
  const chosen = chosenOptions(module);
  return {
    id,
    title,
    icon,
    completedAt,
    status: completedAt ? 'complete' : lastActiveAt(progress) ? 'under_way' : 'not_started',
    share: completedAt ? 1 : shareReadAt(module, progress.place?.value),
    answered: chosen.length,
    answeredRight: chosen.filter(({ isRight }) => isRight).length,
  };
}

export const minutesLeft = (module: TrainingModule) =>
  Math.ceil(module.minutes * (1 - standingOf(module).share));

export const countComplete = (modules: { completedAt: string | null }[]) =>
  modules.filter((module) => module.completedAt).length;

/** The unfinished module that was open last, or else the first unfinished one. */
export function moduleToContinue(modules: TrainingModule[]): TrainingModule | undefined {
  const activeAt = (module: TrainingModule) => lastActiveAt(module.progress) ?? '';
  const [first, ...rest] = modules.filter((module) => !module.completedAt);
  return first && rest.reduce((a, b) => (activeAt(b) > activeAt(a) ? b : a), first);
}

/** The lesson that explains an alert, and the step to open it at. */
export function lessonForAlert<L extends Pick<Lesson, 'alerts'>>(
  lessons: L[],
  alert: Pick<Alert, 'kind' | 'vital' | 'direction'>,
) {
  return lessons
    .flatMap((lesson) => lesson.alerts.map((link) => ({ lesson, ...link })))
    .find(
      ({ about, direction }) =>
        about === (alert.vital ?? alert.kind) && (!direction || direction === alert.direction),
    );
}

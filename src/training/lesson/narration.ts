import type { Lesson } from '@dilasa/core/training';
import type { TFunction } from 'i18next';
import type { Place } from './use-reading-place';

interface Passage {
  place: Place;
  lines: string[];
}

/** A lesson as it is read aloud, from one place to its end. */
export function narration(lesson: Lesson, from: Place, t: TFunction, ambulance: string): Passage[] {
  const under = (heading: string, lines: string[]) => (lines.length ? [heading, ...lines] : []);
  const questions = lesson.questions.flatMap(({ situation, options }) => [
    situation,
    ...options.map(({ text }) => text),
  ]);
  const passages = [
    {
      place: undefined,
      lines: [lesson.title, lesson.body, ...under(t('training.lesson.goals'), lesson.goals)],
    },
    ...lesson.steps.map(({ id, title, points }) => ({ place: id, lines: under(title, points) })),
    {
      place: 'advice',
      lines: under(t('training.lesson.advice'), [...lesson.dos, ...lesson.donts]),
    },
    {
      place: 'call-now',
      lines: [
        ...under(t('training.lesson.callAmbulance', { ambulance }), lesson.callAmbulance),
        ...under(t('training.lesson.callCareTeam'), lesson.callCareTeam),
      ],
    },
    { place: 'recap', lines: under(t('training.lesson.recap'), lesson.recap) },
    { place: 'questions', lines: under(t('training.check.title'), questions) },
  ];
  const first = passages.findIndex(({ place }) => place === from);
  return passages.slice(Math.max(0, first));
}

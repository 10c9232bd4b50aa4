import { before, DAY, HOUR } from '@dilasa/core/time';
import type { Lesson } from '@dilasa/core/training';
import { saveProgress } from '@dilasa/server/training/progress';
import type { CaregiverKey } from '../samples/people';
import { sampleUser, type Seed } from './seed';

/** Annie has not begun, and Arjun is one lesson from the finish. */
const learners: { key: CaregiverKey; done: number; reading?: string }[] = [
  { key: 'priya', done: 2, reading: 'arm' },
  { key: 'harjit', done: 4 },
  { key: 'pooja', done: 1, reading: 'hands' },
  { key: 'arjun', done: 8 },
  { key: 'sameer', done: 9 },
];

const rightAnswers = ({ questions }: Lesson, at: string) =>
  Object.fromEntries(questions.map(({ id, right }) => [id, { value: right, at }]));

export const seedTraining: Seed = async (work, { catalogue: { en: lessons } }) => {
  for (const { key, done, reading } of learners) {
    const { id } = await sampleUser(work, key);

    for (const [index, lesson] of lessons.slice(0, done).entries()) {
      const completedAt = before(work.now, (done - index) * 2 * DAY);
      const progress = { answers: rightAnswers(lesson, completedAt) };
      await saveProgress(work, id, lesson, { progress, completedAt });
    }

    const open = lessons.find(({ steps }) => steps.some((step) => step.id === reading));
    if (!open || !reading) continue;
    const progress = {
      place: { value: reading, at: before(work.now, DAY) },
      videoSeconds: { value: 31, at: before(work.now, HOUR) },
    };
    await saveProgress(work, id, open, { progress });
  }
};

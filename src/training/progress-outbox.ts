import { idSchema } from '@dilasa/core/api';
import { mergeProgress, trainingApi, type ModuleProgress } from '@dilasa/core/training';
import { z } from 'zod';
import { toApiError } from '@/api/api-error';
import { call } from '@/api/call';
import type { OutboxItem, OutboxKind, Owner } from '@/outbox/item';
import { cacheProgress } from './module-queries';

const activitySchema = z.object({
  moduleId: idSchema,
  place: z.string().optional(),
  videoSeconds: z.number().optional(),
  answer: z.object({ question: z.string(), option: z.string() }).optional(),
  completed: z.literal(true).optional(),
});

/** Something that a caregiver did in a lesson. The outbox adds the time. */
export type Activity = z.infer<typeof activitySchema>;

export function progressOf({ payload, at }: OutboxItem<Activity>): ModuleProgress {
  const { moduleId, place, videoSeconds, answer, completed } = payload;
  return {
    id: moduleId,
    completedAt: completed ? at : null,
    progress: {
      ...(place && { place: { value: place, at } }),
      ...(videoSeconds !== undefined && { videoSeconds: { value: videoSeconds, at } }),
      ...(answer && { answers: { [answer.question]: { value: answer.option, at } } }),
    },
  };
}

async function sendForModule(id: string, made: ModuleProgress[], { queryClient }: Owner) {
  const params = { id };
  const body = made.map(({ progress }) => progress).reduce(mergeProgress, {});
  const completedAt = made.find((each) => each.completedAt)?.completedAt;
  try {
    if (Object.keys(body).length > 0) {
      cacheProgress(queryClient, await call(trainingApi.report, { params, body }));
    }
    if (completedAt) {
      const completed = await call(trainingApi.complete, { params, body: { completedAt } });
      cacheProgress(queryClient, completed);
    }
  } catch (error) {
    // A module that has left the course has no progress to keep.
    if (toApiError(error).code !== 'not_found') throw error;
  }
}

export const lessonActivity: OutboxKind<Activity> = {
  name: 'lesson-activity',
  schema: activitySchema,
  batchSize: 100,
  async send(items, owner) {
    const made = items.map(progressOf);
    for (const id of new Set(made.map((each) => each.id))) {
      const inModule = made.filter((each) => each.id === id);
      await sendForModule(id, inModule, owner);
    }
  },
};

import { roles, type User } from '@dilasa/core/people';
import { standingOf, trainingApi } from '@dilasa/core/training';
import { hasRole, inCircle, patientInPath } from '../access/policy';
import { Refused } from '../http/refusal';
import { route } from '../http/route';
import type { Catalogue } from './catalogue';
import { modulesOf, saveProgress } from './progress';

function lessonFor({ language }: User, catalogue: Catalogue, id: string) {
  const lesson = catalogue[language].find((each) => each.id === id);
  if (!lesson) throw new Refused('not_found');
  return lesson;
}

export const trainingRoutes = [
  route(trainingApi.list, hasRole(roles), async (work, { actor }, { catalogue }) => ({
    items: await modulesOf(work, actor.id, catalogue[actor.language]),
    nextCursor: null,
  })),

  route(trainingApi.report, hasRole(['caregiver']), (work, request, { catalogue }) => {
    const { actor, params, body: progress } = request;
    return saveProgress(work, actor.id, lessonFor(actor, catalogue, params.id), { progress });
  }),

  route(trainingApi.complete, hasRole(['caregiver']), (work, request, { catalogue }) => {
    const { actor, params, body } = request;
    const completedAt = body.completedAt ?? work.now;
    return saveProgress(work, actor.id, lessonFor(actor, catalogue, params.id), { completedAt });
  }),

  route(
    trainingApi.ofCaregiver,
    inCircle(roles, patientInPath),
    async (work, { actor, circle }, { catalogue }) => {
      const { caregiver } = circle.seats;
      const modules = caregiver ? await modulesOf(work, caregiver, catalogue[actor.language]) : [];
      return { items: modules.map(standingOf), nextCursor: null };
    },
  ),
];

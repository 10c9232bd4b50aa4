import { standingOf, trainingApi, withProgress, type ModuleProgress } from '@dilasa/core/training';
import { onePage, Refused, route, type ServerState } from '../route';

function save(server: ServerState, made: ModuleProgress) {
  server.modules = withProgress(server.modules, [made]);
  const module = server.modules.find(({ id }) => id === made.id);
  if (!module) throw new Refused('not_found');
  return module;
}

export const trainingRoutes = [
  route(trainingApi.list, ({ modules }) => onePage(modules)),

  route(trainingApi.report, (server, { params: { id }, body }) =>
    save(server, { id, progress: body, completedAt: null }),
  ),

  route(trainingApi.complete, (server, { params: { id }, body: { completedAt } }) =>
    save(server, { id, progress: {}, completedAt }),
  ),

  route(trainingApi.ofCaregiver, ({ modules }) => onePage(modules.map(standingOf))),
];

import { programmeApi } from '@dilasa/core/programme';
import { Refused } from '../http/refusal';
import { publicRoute } from '../http/route';
import type { JobRunner } from '../jobs/runner';

export const programmeRoutes = (jobs: JobRunner) => [
  publicRoute(programmeApi.get, ({ settings, clock }) => ({
    ambulanceNumber: settings.ambulanceNumber,
    now: clock.now(),
  })),

  publicRoute(programmeApi.health, async ({ database }) => {
    const databaseAnswer = await database.pool.query('select').catch(() => null);
    if (!databaseAnswer || !jobs.isWorking()) throw new Refused('unavailable');
    return { status: 'ok' as const };
  }),
];

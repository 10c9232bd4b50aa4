import { programmeApi } from '@dilasa/core/programme';
import { Refused } from '../http/refusal';
import { publicRoute } from '../http/route';

export const programmeRoutes = [
  publicRoute(programmeApi.get, ({ settings, clock }) => ({
    ambulanceNumber: settings.ambulanceNumber,
    now: clock.now(),
  })),

  publicRoute(programmeApi.health, async ({ database, jobPulse }) => {
    const databaseAnswer = await database.pool.query('select').catch(() => null);
    if (!databaseAnswer || !jobPulse.isAlive()) throw new Refused('unavailable');
    return { status: 'ok' as const };
  }),
];

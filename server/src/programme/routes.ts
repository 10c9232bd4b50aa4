import { programmeApi } from '@dilasa/core/programme';
import { Refused } from '../http/refusal';
import { publicRoute } from '../http/route';

export const programmeRoutes = [
  publicRoute(programmeApi.get, ({ settings, clock }) => ({
    ambulanceNumber: settings.ambulanceNumber,
    now: clock.now(),
  })),

  publicRoute(programmeApi.health, async ({ database, runnerMonitor, relayMonitor }) => {
    const databaseAnswer = await database.pool.query('select').catch(() => null);
    const isHealthy = databaseAnswer && runnerMonitor.isHealthy() && relayMonitor.isListening();
    if (!isHealthy) throw new Refused('unavailable');
    return { status: 'ok' as const };
  }),
];

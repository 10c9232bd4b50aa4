import { systemClock } from '@dilasa/server/clock';
import { startServer } from '@dilasa/server/server';
import { environmentSchema, readEnvironment, settingsFrom } from '@dilasa/server/settings';
import { seedOnce } from '../seed';
import { addDevRoutes } from './routes';
import { localSmsSender } from './sms-inbox';

process.env.AUTH_SECRET ||= 'a secret for development alone';
process.env.LOG_LEVEL ||= 'warn';
// Required of every server, though only the real SmsSender calls it.
process.env.SMS_GATEWAY_URL = 'http://127.0.0.1';

await startServer({
  settings: { ...settingsFrom(readEnvironment(environmentSchema)), webRoot: null },
  smsSender: localSmsSender,
  clock: systemClock,
  async extend(app, services) {
    addDevRoutes(app, services);
    await seedOnce(services);
  },
});

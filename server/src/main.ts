import { SECOND } from '@dilasa/core/time';
import { systemClock } from './clock';
import { startServer } from './server';
import { readEnvironment, serverEnvironmentSchema, settingsFrom } from './settings';
import { gatewaySender } from './sms/gateway';

const SHUTDOWN_TIMEOUT = 25 * SECOND;

const environment = readEnvironment(serverEnvironmentSchema);

const server = await startServer({
  settings: settingsFrom(environment),
  smsSender: gatewaySender(environment.SMS_GATEWAY_URL, environment.SMS_GATEWAY_TOKEN),
  clock: systemClock,
});

// graphile-worker does not await the query that releases a job. In a database outage that query
// rejects, which by default would terminate every server.
process.on('unhandledRejection', (err) =>
  server.services.log.error({ err }, 'Unhandled rejection'),
);

await new Promise((stop) => process.once('SIGTERM', stop).once('SIGINT', stop));
// If it closes while reconnecting to the database, the socket adapter keeps the process alive.
setTimeout(() => {
  server.services.log.error('The shutdown timed out');
  process.exit(1);
}, SHUTDOWN_TIMEOUT).unref();
await server.close();

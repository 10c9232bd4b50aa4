import { SECOND } from '@dilasa/core/time';
import type { FastifyInstance } from 'fastify';
import { Server as SocketServer } from 'socket.io';
import { startBookingWorker } from './appointments/after-alert';
import type { Clock } from './clock';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { createApp } from './http/app';
import { startJobRunner } from './jobs/runner';
import { createRunnerMonitor } from './jobs/runner-monitor';
import { SWEEPS } from './jobs/schedule';
import { startWatching } from './jobs/watch';
import { createLog } from './log';
import { startSmsWorker } from './notifications/sms-worker';
import { admitSockets } from './realtime/admit';
import { serveClientEvents } from './realtime/client-events';
import { fanOut } from './realtime/fan-out';
import { apiRoutes, eventRoutes } from './routes';
import { getEmergencyServices, type Services } from './services';
import type { Settings } from './settings';
import type { SmsSender } from './sms/sms-sender';
import { readCatalogue } from './training/catalogue';
import { serveRooms } from './video/signalling';

const POOL_SIZE = 10;
const EMERGENCY_POOL_SIZE = 7;

export interface ServerOptions {
  settings: Settings;
  smsSender: SmsSender;
  clock: Clock;
  /** What runs every minute; by default, every sweep. */
  sweeps?: typeof SWEEPS;
  /** Lets an entry point add to the app before it listens. */
  extend?: (app: FastifyInstance, services: Services) => unknown;
}

/** Migrates, then serves the API, the sockets and the web app on one port. */
export async function startServer(options: ServerOptions) {
  const { settings, smsSender, clock, sweeps = SWEEPS, extend } = options;
  const catalogue = readCatalogue(settings);
  const log = createLog(settings.logLevel);
  await migrate(settings.databaseUrl, log);
  const database = openDatabase(settings.databaseUrl, POOL_SIZE, log);
  const emergencyDatabase = openDatabase(settings.databaseUrl, EMERGENCY_POOL_SIZE, log);

  const io = new SocketServer({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 64 * 1024,
    // Staff must learn soon that their screen is no longer live.
    pingInterval: 10 * SECOND,
    pingTimeout: 10 * SECOND,
  });
  const sockets = fanOut(io, settings.databaseUrl, log);
  const services: Services = {
    settings,
    clock,
    log,
    database,
    emergencyDatabase,
    smsSender,
    live: sockets.live,
    relayMonitor: sockets.relayMonitor,
    runnerMonitor: createRunnerMonitor(),
    catalogue,
  };
  admitSockets(io, services);
  serveClientEvents(io, services, eventRoutes);
  serveRooms(io, services);

  const stopJobs = await startJobRunner(services, sweeps);
  const app = await createApp(services, apiRoutes);
  io.attach(app.server);
  // Open sockets would keep the HTTP server from closing. Their clients reconnect elsewhere.
  app.addHook('preClose', (done) => {
    io.engine.close();
    done();
  });
  await extend?.(app, services);
  await sockets.relayMonitor.waitUntilListening();
  const url = await app.listen({ host: settings.host, port: settings.port });
  const emergencyServices = getEmergencyServices(services);
  const stopWatching = startWatching(emergencyServices);
  const stopSosSms = startSmsWorker(emergencyServices, 'sos');
  const stopOtherSms = startSmsWorker(services, 'other');
  const stopBookings = startBookingWorker(services);

  /** Finishes the calls and jobs in hand, then lets go of the database. */
  async function close() {
    await Promise.all([app.close(), stopWatching(), stopJobs(), stopBookings()]);
    // Any of those may have queued an SMS.
    await Promise.all([stopSosSms(), stopOtherSms()]);
    await sockets.close();
    await Promise.all([database.pool.end(), emergencyDatabase.pool.end()]);
  }

  return { url, services, close };
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

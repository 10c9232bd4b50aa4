import type { Clock } from './clock';
import type { Database } from './db/database';
import type { RunnerMonitor } from './jobs/runner-monitor';
import type { Log } from './log';
import type { Live } from './realtime/live';
import type { RelayMonitor } from './realtime/relay-monitor';
import type { Settings } from './settings';
import type { SmsSender } from './sms/sms-sender';
import type { Catalogue } from './training/catalogue';

/** What one running server is made of. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: Log;
  database: Database;
  /** The same database through its own pool, so that no backlog of requests delays an SOS. */
  emergencyDatabase: Database;
  smsSender: SmsSender;
  live: Live;
  relayMonitor: RelayMonitor;
  runnerMonitor: RunnerMonitor;
  catalogue: Catalogue;
}

export const getEmergencyServices = (services: Services): Services => ({
  ...services,
  database: services.emergencyDatabase,
});

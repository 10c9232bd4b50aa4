import { onTestFinished } from 'vitest';
import { clientOf } from './client';
import { createScratchDatabase } from './database';
import { createCareTeam, enrol } from './people';
import { startTestServer, testEnvironment } from './server';
import { spawnServer } from './server-process';
import { startSmsGateway } from './sms-gateway';

/** A scratch database with one care team, an SMS gateway, and no server until `launchServer`. */
export async function createDeployment({ patientCount = 1 } = {}) {
  const [database, gateway] = await Promise.all([createScratchDatabase(), startSmsGateway()]);
  onTestFinished(() => Promise.all([database.drop(), gateway.close()]));

  const setupServer = await startTestServer({ settings: { databaseUrl: database.url } });
  const team = await createCareTeam(setupServer);
  const patients = [team.patient];
  while (patients.length < patientCount) patients.push((await enrol(setupServer, team)).patient);
  await setupServer.close();

  /** Starts the production entry point in a child process. */
  async function launchServer() {
    const server = await spawnServer({ ...testEnvironment(database.url), ...gateway.environment });
    onTestFinished(() => server.stop('SIGKILL'));
    return { ...server, as: ({ token }) => clientOf(server.url, token) };
  }
  return { database, team, patients, launchServer, sms: gateway.inbox };
}

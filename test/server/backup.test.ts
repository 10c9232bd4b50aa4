import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { historyApi } from '@dilasa/core/history';
import { incidentsApi, SOS_TIMING } from '@dilasa/core/incidents';
import { readingsApi } from '@dilasa/core/readings';
import { expect, onTestFinished } from 'vitest';
import { clientOf } from '../support/client';
import { createScratchDatabase } from '../support/database';
import { bloodPressure, daysAgo, reading, saveReadings } from '../support/readings';
import { startTestServer } from '../support/server';
import { sendSos } from '../support/sos';
import { test } from './fixtures';

const runCommand = promisify(execFile);

/** Runs the backup and restore commands of docs/operating.md, and starts a server on the copy. */
async function startRestoredServer(sourceUrl) {
  const directory = await mkdtemp(join(tmpdir(), 'dilasa-backup-'));
  const target = await createScratchDatabase();
  onTestFinished(() => Promise.all([target.drop(), rm(directory, { recursive: true })]));

  const dumpFile = join(directory, 'dilasa.dump');
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpFile}`, sourceUrl]);
  const restoreOptions = ['--no-owner', '--single-transaction', `--dbname=${target.url}`];
  await runCommand('pg_restore', [...restoreOptions, dumpFile]);

  const server = await startTestServer({ settings: { databaseUrl: target.url } });
  onTestFinished(server.close);
  return server;
}

test('a dump restores into a working server', async ({ server, team }) => {
  await saveReadings(team.patient, bloodPressure(170, 95));
  await server.delivered();
  const countdown = await sendSos(team.patient, { trigger: 'fall' });

  const restored = await startRestoredServer(server.databaseUrl);
  const patient = clientOf(restored.url, team.patient.token);
  expect(await patient.call(readingsApi.list)).toEqual(await team.patient.call(readingsApi.list));

  await restored.pass(SOS_TIMING.countdown);
  expect((await patient.call(incidentsApi.get, { params: countdown })).status).toBe('raised');

  await saveReadings(patient, reading('spo2', 85));
  await restored.delivered();
  const templates = restored.sms.to(team.caregiver.phone).map(({ template }) => template);
  expect(templates.sort()).toEqual(['critical_alert', 'sos']);
});

test('a restored database keeps its hourly heart-rate summary up to date', async ({
  server,
  team,
}) => {
  await saveReadings(team.patient, reading('heart_rate', 70, daysAgo(1)));

  const restored = await startRestoredServer(server.databaseUrl);
  const patient = clientOf(restored.url, team.patient.token);
  await saveReadings(patient, reading('heart_rate', 80));

  const history = await patient.call(historyApi.get, { query: { vital: 'heart_rate', days: 7 } });
  expect(history).toMatchObject({ count: 2, average: { value: 75 } });
});

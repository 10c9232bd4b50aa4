// `npm run dev`: the database, the server and Metro behind one address.
import { parseArgs } from 'node:util';
import getPort from 'get-port';
import { databaseAdvice, prepareDatabase } from './launcher/database';
import { openFrontDoor } from './launcher/front-door';
import { run, stopAll } from './launcher/processes';
import { whenReady } from './launcher/readiness';

const METRO_CHATTER = [
  // Metro's own address serves no API, so it is not offered.
  /Waiting on|Starting|offline mode|Networking has been disabled|Logs for your project/,
  // What every page load logs. The browser's warnings and errors still show.
  /^Web +(INFO|LOG) |"rootTag"|^Development-level|^Performance optimizations/,
];

function fail(message: string): never {
  console.error(`\n${message}\n`);
  process.exit(1);
}

const { values: flags } = parseArgs({ options: { reset: { type: 'boolean', default: false } } });
const port = Number(process.env.PORT || 4000);
const host = process.env.HOST || '127.0.0.1';
const address = `http://${host}:${port}`;

const databaseUrl = await prepareDatabase(flags).catch((error: Error) =>
  fail(databaseAdvice(error)),
);

const ports = { front: port, metro: await getPort({ port: port + 1 }), server: await getPort() };
await openFrontDoor(host, ports).catch(({ message }: Error) =>
  fail(`Dilasa could not listen on ${address}: ${message}.\nSet PORT to a free port.`),
);

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopAll(0));

run({
  program: 'tsx/cli',
  args: ['watch', '--clear-screen=false', 'server/main.ts'],
  env: { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: String(ports.server) },
});
run({
  program: 'expo/bin/cli',
  args: ['start', '--port', String(ports.metro)],
  env: { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TELEMETRY: '1' },
  hiddenLines: METRO_CHATTER,
});

console.log('Starting Dilasa. The first time, bundling the app takes about a minute.');
await whenReady(address);
console.log(`\n  Dilasa is ready at ${address}\n`);

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Text that survives minifying, and that a bundle would hold if it took in that file. */
export const TRACES = {
  'dev/api.ts': '/dev/sms',
  'dev/panel/Panel.tsx': 'dev-panel',
  'dev/samples/people.ts': '+919000000101',
  'dev/seed/index.ts': 'dev_seeds',
  'dev/server/sms-inbox.ts': 'Sign-in code for',
  'dev/stand-ins/device-bridge.ts': 'setBluetooth',
  'dev/stand-ins/push-gateway.ts': 'Push: registered',
  'dev/stand-ins/video-room.web.ts': 'dev-camera',
  'test/doubles/record.ts': 'Ramesh Sharma',
  'test/support/server.ts': 'for tests alone',
};

export const inRepository = (path: string) => join(import.meta.dirname, '../..', path);

/** The files of dev/ and test/ that left a trace in a build's folder. */
export function tracesIn(folder: string) {
  const files = readdirSync(inRepository(folder), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => readFileSync(join(parentPath, name)));
  if (!files.some((file) => file.includes('/auth/otp/verify'))) {
    throw new Error(`${folder} holds no readable bundle`);
  }
  return Object.keys(TRACES).filter((path) => files.some((file) => file.includes(TRACES[path])));
}

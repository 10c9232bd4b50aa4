import { readFileSync, statSync } from 'node:fs';
import { expect, test } from 'vitest';
import { inRepository, TRACES, tracesIn } from './traces';

const read = (path: string) => readFileSync(inRepository(path), 'utf8');

test.each(['dist/web', 'server/dist'])('%s holds nothing from dev/ or test/', (folder) => {
  expect(tracesIn(folder)).toEqual([]);
});

const MAX_STARTUP_SCRIPT_BYTES = 700_000;

const listStartupScripts = () =>
  [...read('dist/web/index.html').matchAll(/<script src="(.+?)"/g)].map(
    ([, url]) => `dist/web${url}`,
  );

test('the startup scripts stay within their compressed size budget', () => {
  const sizes = listStartupScripts().map((path) => statSync(inRepository(`${path}.br`)).size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(MAX_STARTUP_SCRIPT_BYTES);
});

test.each([
  ['src/patients/PatientListScreen.tsx', 'patients.needYou'],
  ['src/video/room/link.ts', 'RTCPeerConnection'],
  ['core/src/drugs/reference.json', 'rosuvastatin'],
])('%s is loaded on demand', (path, marker) => {
  expect(read(path)).toContain(marker);
  expect(listStartupScripts().filter((script) => read(script).includes(marker))).toEqual([]);
});

test('the server is built from its own source and core alone', () => {
  const { sources } = JSON.parse(read('server/dist/main.js.map'));
  expect(sources.filter((path) => !/^\.\.\/(\.\.\/core\/)?src\//.test(path))).toEqual([]);
});

test.each(Object.entries(TRACES))('%s still holds its trace', (path, trace) => {
  expect(read(path)).toContain(trace);
});

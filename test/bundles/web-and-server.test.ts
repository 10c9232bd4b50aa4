import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { inRepository, TRACES, tracesIn } from './traces';

const read = (path: string) => readFileSync(inRepository(path), 'utf8');

test.each(['dist/web', 'server/dist'])('%s holds nothing from dev/ or test/', (folder) => {
  expect(tracesIn(folder)).toEqual([]);
});

test('the server is built from its own source and core alone', () => {
  const { sources } = JSON.parse(read('server/dist/main.js.map'));
  expect(sources.filter((path) => !/^\.\.\/(\.\.\/core\/)?src\//.test(path))).toEqual([]);
});

test.each(Object.entries(TRACES))('%s still holds its trace', (path, trace) => {
  expect(read(path)).toContain(trace);
});

import { expect, test } from 'vitest';
import { tracesIn } from './traces';

test.each(['android', 'ios'])('the %s bundle holds nothing from dev/ or test/', (platform) => {
  expect(tracesIn(`dist/native/_expo/static/js/${platform}`)).toEqual([]);
});

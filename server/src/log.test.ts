import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { expect, test } from 'vitest';
import { createLog } from './log';

test('a failed query is logged by its code, without its values', () => {
  const lines = [];
  const cause = new pg.DatabaseError('invalid input: "+919876543210"', 0, 'error');
  cause.code = '22P02';
  const err = new DrizzleQueryError('select $1, $2', ['+919876543210', 'Ramesh\nSharma'], cause);
  createLog('error', { write: (line) => lines.push(line) }).error({ err }, 'A call failed');

  expect(lines.join()).toContain('22P02');
  expect(lines.join()).not.toMatch(/9876543210|Ramesh|Sharma/);
});

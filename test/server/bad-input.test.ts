import { refusalSchema } from '@dilasa/core/api';
import fc from 'fast-check';
import { expect } from 'vitest';
import { accessTable } from './access/table';
import { test } from './fixtures';

const awkwardValue = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.string({ unit: 'binary' }),
  fc.uuid(),
  fc.constantFrom('', '\u0000', "'; --", 'x'.repeat(3000), '१२३', 2 ** 31, 2 ** 53, -1, 0.5, 1e308),
  fc.constantFrom('0000-01-01', '9999-12-31', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'),
);

const pathsIn = (value, path = []) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [[...path, key], ...pathsIn(value[key], [...path, key])])
    : [];

/** Every field that the request holds, and every other that the endpoint would take. */
const fieldsOf = (endpoint, request) =>
  ['params', 'query', 'body'].flatMap((part) => [
    ...pathsIn(request[part], [part]),
    ...Object.keys(endpoint[part]?.shape ?? {}).map((key) => [part, key]),
  ]);

function withValueAt(holder, [key, ...deeper], value) {
  const copy = Array.isArray(holder) ? [...holder] : { ...holder };
  copy[key] = deeper.length > 0 ? withValueAt(copy[key], deeper, value) : value;
  return copy;
}

const takingInput = accessTable.filter(
  ({ endpoint }) => endpoint.params ?? endpoint.query ?? endpoint.body,
);

test.for(takingInput)(
  '$name accepts or clearly refuses any value in any field',
  async (row, { server, team }) => {
    const caller =
      Object.values(team).find(({ role }) => row.allowed.includes(role)) ?? team.patient;
    let request = await row.request(team, server);
    const field = fc.constantFrom(...fieldsOf(row.endpoint, request));

    await fc.assert(
      fc.asyncProperty(field, awkwardValue, async (path, value) => {
        const { status, body } = await caller.send(row.endpoint, withValueAt(request, path, value));
        expect(status).toBeLessThan(500);
        if (status === 200) request = await row.request(team, server);
        else expect(body).toEqual(refusalSchema.parse(body));
      }),
      { numRuns: 40, endOnFailure: true },
    );
  },
);

test.for([
  ['broken JSON', '/api/readings', '{"readings":', 400, 'invalid'],
  [
    'a body past the limit',
    '/api/readings',
    JSON.stringify('x'.repeat(513 * 1024)),
    413,
    'too_large',
  ],
  ['an unknown path', '/api/nowhere', '{}', 404, 'not_found'],
  ['a broken path', '/api/incidents/%E0/seen', '{}', 400, 'invalid'],
])('%s gets a refusal in the usual form', async ([, path, body, status, code], { server }) => {
  const headers = { 'content-type': 'application/json' };
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  expect([response.status, (await response.json()).code]).toEqual([status, code]);
});

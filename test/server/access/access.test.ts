import { apiRoutes } from '@dilasa/server/routes';
import { expect } from 'vitest';
import { clientOf } from '../../support/client';
import { createCareTeam, signedIn, unusedPhone } from '../../support/people';
import { test } from '../fixtures';
import { accessTable, nameOf } from './table';

function expectedStatus({ allowed, unassigned }, { standing, role }) {
  if (allowed === 'anyone') return 200;
  if (standing === 'signed out') return 401;
  if (allowed === 'any token') return 200;
  if (standing === 'not enrolled') return 404;
  if (standing === 'unassigned' && unassigned !== 'by role') return 404;
  return allowed.includes(role) ? 200 : 403;
}

test('every route has a row in the access table', () => {
  const served = apiRoutes.map(({ endpoint }) => nameOf(endpoint));
  expect(new Set(accessTable.map(({ name }) => name))).toEqual(new Set(served));
});

test.for(accessTable)(
  '$name holds against every role, assigned and not',
  async (row, { server, team }) => {
    const withStanding = (standing, people) => people.map((person) => ({ ...person, standing }));
    const callers = [
      ...withStanding('signed out', [clientOf(server.url), clientOf(server.url, 'unknown')]),
      ...withStanding('not enrolled', [await signedIn(server, { phone: unusedPhone() })]),
      ...withStanding('unassigned', Object.values(await createCareTeam(server))),
      ...withStanding('assigned', Object.values(team)),
    ];

    let request;
    for (const caller of callers) {
      request ??= await row.request(team, server);
      const { status, body } = await caller.send(row.endpoint, request);
      const who = `${caller.standing} ${caller.role}`;
      expect(status, who).toBe(expectedStatus(row, caller));
      if (caller.standing !== 'assigned')
        expect(JSON.stringify(body), who).not.toContain(team.patient.id);
      if (status === 200) request = undefined;
    }
  },
);

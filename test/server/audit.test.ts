import { auditApi } from '@dilasa/core/audit';
import { patientsApi } from '@dilasa/core/patients';
import { expect } from 'vitest';
import { createCareTeam, createStaff } from '../support/people';
import { accessTable } from './access/table';
import { test } from './fixtures';

const listAuditEntries = async ({ careManager, patient }) =>
  (await careManager.call(auditApi.list, { params: { id: patient.id } })).items;

test('a handover entry comes with the people whom it names by id', async ({ server, team }) => {
  const successor = await createStaff(server, 'coach', 'Rahul Bose');
  const params = { id: team.patient.id };
  await team.careManager.call(patientsApi.change, { params, body: { coachId: successor.id } });

  const [entry] = await listAuditEntries(team);

  expect(entry.people.sort((a, b) => a.name.localeCompare(b.name))).toEqual([
    { id: team.coach.id, name: 'Kavita Menon', role: 'coach' },
    { id: successor.id, name: 'Rahul Bose', role: 'coach' },
  ]);
});

// A detail that fails its schema is served as null, so a mismatch would otherwise go unnoticed.
test('every audited write stores a detail that matches its schema', async ({ server }) => {
  const writeRows = accessTable.filter(
    ({ endpoint, allowed }) => endpoint.method !== 'GET' && Array.isArray(allowed),
  );
  const entries = [];
  for (const { endpoint, allowed, request } of writeRows) {
    const team = await createCareTeam(server);
    const actor = Object.values(team).find(({ role }) => allowed.includes(role));
    await actor.call(endpoint, await request(team, server));
    entries.push(...(await listAuditEntries(team)));
  }

  expect(new Set(entries.map(({ action }) => action)).size).toBeGreaterThan(20);
  expect(entries.filter(({ detail }) => detail === null)).toEqual([]);
});

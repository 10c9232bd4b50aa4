import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { changeIncident, openApp, openIncident, pass, server } from './support';

const MEMBERS = {
  patient: 'patient',
  caregiver: 'caregiver',
  clinician: 'cardiologist',
  manager: 'careManager',
};

/** Each route file, once for each group that it belongs to. */
const routes = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .flatMap((file) => {
    const groups = /^\((.+?)\)/.exec(file)?.[1].split(',') ?? ['patient'];
    const path = `/${file.replace(/\(.+?\)\//g, '').replace(/\/?(index)?\.tsx$/, '')}`;
    return groups.map((group) => [path, MEMBERS[group]]);
  });

function incidentId() {
  const incident = openIncident(server, { id: randomUUID(), trigger: 'manual' });
  return changeIncident(server, incident, { status: 'responding' }, server.team.careManager).id;
}

/** Any other parameter gets the patient's id; where that names nothing, the screen must say so. */
const filled = (path: string) =>
  path
    .replace('[vital]', 'blood_pressure')
    .replace('[card]', 'chest-pain')
    .replace(/(?<=lessons\/)\[id]/, server.modules[0].id)
    .replace(/(?<=incidents\/)\[id]/, incidentId)
    .replace(/\[\w+]/g, server.team.patient.id);

test.each(routes)('%s renders for a %s', async (path, member) => {
  const errors = jest.spyOn(console, 'error');

  await openApp(server.team[member], filled(path));
  await pass(1000);

  expect(errors).not.toHaveBeenCalled();
  expect(screen.getAllByRole(/heading|button/)).not.toHaveLength(0);
});

import { randomUUID } from 'node:crypto';
import { escalationsApi } from '@dilasa/core/escalations';
import { expect } from 'vitest';
import { test } from './fixtures';

const open = ({ careManager, patient }, more = {}) =>
  careManager.call(escalationsApi.open, {
    body: { patientId: patient.id, reason: 'Needs a new BP cuff', ...more },
  });

test("a care manager's own task tells nobody, and the caregiver does not see it", async ({
  server,
  team,
}) => {
  await open(team);

  expect(await team.careManager.call(escalationsApi.list)).toMatchObject({ openCount: 1 });
  expect(await team.caregiver.call(escalationsApi.list)).toMatchObject({ items: [], openCount: 0 });
  expect(await server.notified(team.cardiologist)).toEqual([]);
});

test('one that notifies does so once, and shows the caregiver its reason but no notes', async ({
  server,
  team,
}) => {
  const id = randomUUID();
  await open(team, { id, notify: true });
  await open(team, { id, notify: true });
  await team.careManager.call(escalationsApi.addNote, {
    params: { id },
    body: { text: 'Seemed low' },
  });
  await server.delivered();

  const { items } = await team.caregiver.call(escalationsApi.list);
  expect(items).toMatchObject([{ reason: 'Needs a new BP cuff' }]);
  expect(JSON.stringify(items)).not.toContain('Seemed low');
  expect(server.sms.to(team.caregiver.phone)).toMatchObject([{ template: 'escalation' }]);
});

test('closing needs a note, and a repeated request adds nothing', async ({ team }) => {
  const params = { id: (await open(team)).id };
  const close = (body) => team.careManager.send(escalationsApi.close, { params, body });
  expect((await close({ text: ' ' })).body.fields).toEqual({ text: 'required' });

  const note = { id: randomUUID(), text: 'Cuff delivered' };
  const closed = await close(note);

  expect(closed.body).toMatchObject({
    status: 'closed',
    notes: [{ text: note.text, by: { name: 'Anita Rao' } }],
  });
  expect(await close(note)).toEqual(closed);
  expect(await team.careManager.call(escalationsApi.list)).toMatchObject({ openCount: 0 });
});

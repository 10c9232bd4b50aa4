import { escalationsApi } from '@dilasa/core/escalations';
import type { Page } from '@playwright/test';
import { expect, test } from './support';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** The next request to `url` reaches the server, and its response is lost. */
const dropNextResponse = (page: Page, url: string) =>
  page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort('internetdisconnected');
    },
    { times: 1 },
  );

test('a note that is edited after a lost response is added as a second note', async ({
  open,
  team,
  consoleErrors,
}) => {
  consoleErrors.allow(/409/);
  const body = { patientId: team.patient.id, reason: 'Needs a new cuff' };
  const { id } = await team.careManager.call(escalationsApi.open, { body });
  const page = await open(team.careManager, `/queues/escalations/${id}`);
  const noteField = page.getByRole('textbox', { name: 'New note' });
  await dropNextResponse(page, '**/notes');
  await noteField.fill('Phoned');
  await getButton(page, 'Add note').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await noteField.fill('Phoned twice');
  await getButton(page, 'Add note').click();

  await expect(noteField).toHaveValue('');
  const { notes } = await team.careManager.call(escalationsApi.get, { params: { id } });
  expect(notes.map(({ text }) => text)).toEqual(['Phoned', 'Phoned twice']);
});

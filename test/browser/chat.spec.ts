import { patientsApi } from '@dilasa/core/patients';
import { say, wholeThread } from '../support/chat';
import { createStaff } from '../support/people';
import { DESK, expect, expectAccessible, test } from './support';

async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Write a message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('a question and its reply arrive live, and are unread until opened', async ({
  open,
  team,
}) => {
  const coach = await open(team.coach, '/messages', DESK);
  const patient = await open(team.patient, '/care/chat');
  await expect(coach.getByText('Nothing unread')).toBeVisible();

  await sendMessage(patient, 'May I eat <b>mango</b>?');
  await patient.getByRole('button', { name: 'Back' }).click();
  await expect(coach.getByRole('tab', { name: 'Messages, 1 waiting' })).toBeVisible();
  await coach.getByRole('button', { name: 'Ramesh Sharma, 1 unread' }).click();
  await expect(coach.getByRole('log')).toContainText('May I eat <b>mango</b>?');
  await expect(coach.getByText('Nothing unread')).toBeVisible();

  await sendMessage(coach, 'One slice is fine.');
  await expect(patient.getByRole('tab', { name: 'Care, 1 waiting' })).toBeVisible();
  await patient.getByRole('button', { name: 'Message your team, 1 unread' }).click();
  await expect(patient.getByRole('log')).toContainText(/Kavita Menon.*Coach.*One slice is fine/);
  await expect(patient.getByRole('tab', { name: 'Care', exact: true })).toBeVisible();
  await expectAccessible(patient);
});

test('a reconnect sends the failed message once and fetches the missed one', async ({
  open,
  team,
}) => {
  const patient = await open(team.patient, '/care/chat');
  await expect(patient.getByText('No messages yet')).toBeVisible();
  await patient.context().setOffline(true);
  await sendMessage(patient, 'Walked 20 minutes');
  await patient.getByRole('button', { name: 'Retry' }).click();
  await say(team.coach, team.patient, 'How was the walk?');

  await patient.context().setOffline(false);

  const thread = patient.getByRole('log');
  await expect(thread.getByText('How was the walk?')).toBeVisible();
  await expect(thread.getByText('· Sent')).toBeVisible();
  await expect(thread.getByText('Walked 20 minutes')).toHaveCount(1);
  expect(await wholeThread(team.patient)).toHaveLength(2);
});

test('a replaced coach loses the open thread', async ({ open, server, team, consoleErrors }) => {
  consoleErrors.allow(/status of 404/);
  const params = { id: team.patient.id };
  const successor = await createStaff(server, 'coach');
  await say(team.patient, team.patient, 'May I climb stairs?');
  const coach = await open(team.coach, `/messages/${params.id}`, DESK);
  await expect(coach.getByRole('log')).toContainText('May I climb stairs?');

  await team.careManager.call(patientsApi.change, { params, body: { coachId: successor.id } });

  await expect(coach.getByText('This patient is not in your care')).toBeVisible();
  await expect(coach.getByText(/Ramesh|stairs/)).toHaveCount(0);
});

test('the audit trail names both sides of a handover', async ({ open, server, team }) => {
  const params = { id: team.patient.id };
  const successor = await createStaff(server, 'coach', 'Rahul Bose');
  await team.careManager.call(patientsApi.change, { params, body: { coachId: successor.id } });
  const manager = await open(team.careManager, `/patients/${params.id}?section=events`);

  await manager.getByRole('button', { name: 'Audit trail' }).click();

  await expect(manager.getByText('Coach: Rahul Bose Before: Kavita Menon')).toBeVisible();
});

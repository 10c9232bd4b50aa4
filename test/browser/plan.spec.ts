import { passDays, planOf } from '../support/plan';
import { DESK, dialled, expect, expectAccessible, getByActiveText, test } from './support';

test('acceptance check 5: a daily item undone for 3 days is escalated to caregiver, coach and cardiologist', async ({
  open,
  server,
  team,
}) => {
  const coach = await open(team.coach, `/patients/${team.patient.id}?section=plan`);
  await coach.getByRole('button', { name: 'Add an exercise task' }).click();
  await coach.getByRole('button', { name: 'Walk for 20 minutes' }).click();
  await coach.getByRole('button', { name: 'Save' }).click();
  await expect(coach.getByRole('button', { name: 'Walk for 20 minutes' })).toContainText(
    'Every day',
  );
  await expect(coach.getByRole('button', { name: 'Edit goals' })).toHaveCount(0);

  await passDays(server, 3);

  await expect(coach.getByRole('group', { name: 'Care plan missed' })).toContainText(
    'Walk for 20 minutes',
  );
  await coach.close();

  const caregiver = await open(team.caregiver);
  await expect(getByActiveText(caregiver, 'Plan missed for 3 days')).toBeVisible();

  const manager = await open(team.careManager, '/queues', DESK);
  await manager.getByRole('tab', { name: 'Escalations' }).click();
  await manager.getByRole('button', { name: 'Plan missed for 3 days' }).click();
  await expect(manager.getByText('Sent to Dr. Iyer, Kavita and Priya.')).toBeVisible();
  await manager.getByRole('button', { name: 'Call Priya Sharma' }).click();
  await expect.poll(() => dialled(manager)).toEqual([team.caregiver.phone]);
  await expectAccessible(manager);

  await manager.getByRole('button', { name: 'Close with this note' }).click();
  await expect(manager.getByText('Please fill this in.')).toBeVisible();
  await manager.getByRole('textbox', { name: 'New note' }).fill('Had a cold. Walking again now.');
  await manager.getByRole('button', { name: 'Close with this note' }).click();

  await expect(manager.getByText('No open escalations')).toBeVisible();
  await expect(caregiver.getByText('Plan missed for 3 days')).toHaveCount(0);
});

test('a 1-0-1 prescription reaches the patient live as two tasks, and a tick survives being offline', async ({
  open,
  team,
  consoleErrors,
}) => {
  consoleErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  const patient = await open(team.patient);
  await expect(getByActiveText(patient, 'Nothing to tick today')).toBeVisible();

  const doctor = await open(team.cardiologist, `/patients/${team.patient.id}`, DESK);
  await doctor.getByRole('tab', { name: 'Prescriptions' }).click();
  await doctor.getByRole('button', { name: 'Prescribe' }).click();
  const sheet = doctor.getByRole('dialog');
  await sheet.getByLabel('Medicine or brand').fill('ecosprn');
  await expect(sheet.getByRole('button', { name: 'Ecosprin AV' })).toContainText('atorvastatin');
  await sheet.getByRole('button', { name: 'Aspirin Ecosprin' }).click();
  await sheet.getByRole('textbox', { name: 'Strength' }).fill('75 mg');
  for (const name of ['Morning', 'Night']) {
    await sheet.getByRole('radiogroup', { name }).getByRole('radio', { name: '1' }).click();
  }
  await sheet.getByRole('radio', { name: 'After food' }).click();
  await expectAccessible(doctor);
  await sheet.getByRole('button', { name: 'Prescribe' }).click();

  const dose = (name) => patient.getByRole('checkbox', { name });
  await expect(dose('Aspirin 75 mg')).toContainText(['Morning, after food', 'Night, after food']);

  await patient.context().setOffline(true);
  await dose('Morning').click();
  await expect(dose('Morning')).toBeChecked();
  await expect(getByActiveText(patient, 'Your ticks are saved on this phone')).toBeVisible();
  expect((await planOf(team)).ticks).toEqual([]);

  await patient.context().setOffline(false);
  await expect.poll(async () => (await planOf(team)).ticks).toMatchObject([{ done: true }]);
  await patient.getByRole('button', { name: 'See plan' }).click();
  await expect(patient.getByRole('img', { name: '1 of 2 done' })).toBeVisible();
  await expectAccessible(patient);

  await doctor.getByRole('button', { name: '1-0-1, after food' }).click();
  await doctor.getByRole('button', { name: 'Stop this medicine' }).click();
  await doctor
    .getByRole('dialog', { name: 'Stop Aspirin 75 mg?' })
    .getByRole('button', { name: 'Stop' })
    .click();
  await expect(dose('Night')).toHaveCount(0);
  await expect(dose('Morning')).toBeChecked();
});

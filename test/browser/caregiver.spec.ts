import { alertsApi } from '@dilasa/core/alerts';
import { patientsApi } from '@dilasa/core/patients';
import { enrol } from '../support/people';
import { bloodPressure, saveReadings } from '../support/readings';
import { changeIncident, sendSos } from '../support/sos';
import { expect, expectAccessible, getByActiveText, test } from './support';

test('acceptance check 10: a caregiver sees only the linked patient', async ({
  server,
  team,
  open,
  consoleErrors,
}) => {
  consoleErrors.allow(/404/);
  const { caregiver, careManager } = team;
  const { patient: other } = await enrol(server, team, { name: 'Kamla Sharma', caregiver: null });
  await saveReadings(other, bloodPressure(166, 99));

  const page = await open(caregiver, `/?patient=${other.id}`);
  const listed = page.getByRole('list', { name: 'You care for' }).getByRole('listitem');
  await expect(listed).toHaveText([/Ramesh Sharma/]);
  await expect(page.getByRole('heading', { name: 'Ramesh has no readings yet.' })).toBeVisible();
  await expect(page.getByText(/Kamla|166\/99/)).toHaveCount(0);

  const link = ({ id }, to) =>
    careManager.call(patientsApi.change, { params: { id }, body: { caregiver: to } });

  await test.step('a second parent appears once linked', async () => {
    await link(other, { name: caregiver.name, phone: caregiver.phone });
    await page.getByRole('tab', { name: 'Ramesh' }).click();
    await expect(getByActiveText(page, '166/99')).toHaveCount(0);
    await page.getByRole('tab', { name: 'Kamla' }).click();
    await expect(page.getByText('Kamla has one reading to watch.')).toBeVisible();
  });

  await test.step('and both leave the open screen once unlinked', async () => {
    await link(other, null);
    await link(team.patient, null);
    await expect(page.getByText('Nobody is linked to you')).toBeVisible();
    await expect(page.getByText(/Kamla|Ramesh/)).toHaveCount(0);
    await page.getByRole('button', { name: 'Emergency', exact: true }).click();
    await expect(page.getByRole('button', { name: /Call ambulance/ })).toBeVisible();
  });
});

test('a caregiver follows an alert until it is resolved', async ({ team, open }) => {
  const { patient, cardiologist } = team;
  await saveReadings(patient, bloodPressure(122, 78));
  const page = await open(team.caregiver);
  await expect(page.getByText("Ramesh's readings are in range.")).toBeVisible();
  await expect(page.getByText('Automatic fall detection is off')).toBeVisible();

  await saveReadings(patient, bloodPressure(170, 95));
  const card = page.getByRole('group', { name: 'Blood pressure 170/95' });
  await expect(page.getByText('Ramesh has one reading to watch.')).toBeVisible();
  await expect(card).toContainText('The care team has not seen it yet.');

  const { items } = await cardiologist.call(alertsApi.list, { query: {} });
  const body = { ids: [items[0].id] };
  await cardiologist.call(alertsApi.acknowledge, { body });
  await expect(card).toContainText(/Dr\. Iyer saw it at \d+:\d\d/);
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Alerts' }).click();
  await cardiologist.call(alertsApi.resolve, { body });
  await expect(page.getByText('No open alerts')).toBeVisible();
  await page.getByRole('tab', { name: 'Resolved' }).click();
  await expect(card).toContainText('The care team dealt with it.');

  await test.step('an SOS names who is responding', async () => {
    await page.getByRole('tab', { name: 'Open' }).click();
    const incident = await sendSos(patient);
    await page.getByRole('button', { name: 'Silence' }).click();
    await changeIncident(team.careManager, incident, { status: 'responding' });
    await expect(page.getByRole('group', { name: 'SOS raised' })).toContainText(
      'Anita Rao is responding',
    );
  });
});

import { bloodPressure, saveReadings } from '../support/readings';
import { expect, test } from './support';

test('an open Home shows a reading that arrives from elsewhere', async ({ open, team }) => {
  const page = await open(team.patient);
  await expect(page.getByRole('heading', { name: /Ramesh/ })).toBeVisible();

  await saveReadings(team.patient, bloodPressure(128, 82));

  await expect(page.getByText('128/82')).toBeVisible();
});

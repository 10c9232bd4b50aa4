import { expect, test } from './support';

test('a preloaded tab takes no keyboard focus until it is opened', async ({ open, team }) => {
  const page = await open(team.patient);
  const period = page.getByRole('tab', { name: '30 days', includeHidden: true });

  await period.focus();
  await expect(period).not.toBeFocused();

  await page.getByRole('tab', { name: 'Vitals' }).click();
  await period.click();
  await expect(period).toBeFocused();
});

test('a visited tab takes no keyboard focus while another is open', async ({ open, team }) => {
  const page = await open(team.patient);
  const settings = page.getByRole('button', { name: 'Settings', includeHidden: true });
  await expect(settings).toBeVisible();

  await page.getByRole('tab', { name: 'Vitals' }).click();
  await page.getByRole('tab', { name: '30 days' }).click();
  await settings.focus();

  await expect(settings).not.toBeFocused();
});

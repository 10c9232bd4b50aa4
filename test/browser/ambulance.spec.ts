import { dialled, expect, expectAccessible, test } from './support';

test('anyone can call the ambulance, without signing in', async ({ open }) => {
  const page = await open(null);

  await page.getByRole('button', { name: /Call ambulance/ }).click();

  await expect.poll(() => dialled(page)).toEqual(['108']);
  await expectAccessible(page);
});

import { dialled, expect, expectAccessible, test } from './support';

/** Runs in the page, and notes what the beat asks of the device. */
function watchDevice() {
  const device = (window.device = { vibrations: 0, isAwake: false });
  const { start } = AudioBufferSourceNode.prototype;
  AudioBufferSourceNode.prototype.start = function () {
    device.sounds = true;
    this.onended = () => (device.sounds = false);
    start.call(this);
  };
  navigator.vibrate = () => ++device.vibrations;
  navigator.wakeLock.request = async () => {
    device.isAwake = true;
    return { release: () => (device.isAwake = false) };
  };
}

const beatOn = (page) =>
  page.evaluate(() => {
    const { sounds, vibrations, isAwake } = window.device;
    return { sounds, vibrates: vibrations > 1, isAwake };
  });

test('with no network, the emergency screen opens the CPR beat and a card in one tap', async ({
  open,
  team,
}) => {
  const page = await open(team.caregiver, '/emergency');
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('cpr-beat')),
  );
  await page.evaluate(watchDevice);
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Start CPR with the beat' }).click();
  await expect(page.getByText('Push 5 to 6 cm deep')).toBeVisible();
  await expect.poll(() => beatOn(page)).toEqual({ sounds: true, vibrates: true, isAwake: true });
  await page.getByRole('button', { name: 'Call ambulance' }).click();
  await expect.poll(() => dialled(page)).toEqual(['108']);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(() => beatOn(page)).toMatchObject({ sounds: false, isAwake: false });
  await page.getByRole('button', { name: 'Signs of a stroke' }).click();
  await expect(page.getByText('Call 108, even if the signs pass.')).toBeVisible();
});

test('practice measures the rate of taps', async ({ open, team }) => {
  const page = await open(team.caregiver, '/learn');
  await page.getByRole('button', { name: 'Practise the CPR beat' }).click();
  const circle = page.getByRole('button', { name: 'Tap with the beat' });
  await expect(circle).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);

  for (const [interval, rate, verdict] of [
    [750, '80', 'A little faster'],
    [536, '112', 'Good pace: 100 to 120'],
  ]) {
    await page.clock.fastForward(3000);
    for (let tap = 0; tap < 4; tap++) {
      await page.clock.fastForward(interval);
      await circle.click();
    }
    await expect(circle).toContainText(rate);
    await expect(page.getByText(verdict)).toBeVisible();
  }
});

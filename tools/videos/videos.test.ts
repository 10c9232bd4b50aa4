import { describe, expect, test } from 'vitest';
import { breastbone, daughter } from './figure';
import { videos } from './modules';
import { collapsed, compressing, overChest } from './modules/hands-only-cpr/blocking';
import { beats, subtract } from './motion';
import { FPS } from './render/format';

const CM = 325 / 170;

test.each(videos)('$slug lasts 45 to 90 seconds, with time to read each caption', ({ scenes }) => {
  const length = scenes.reduce((sum, { seconds }) => sum + seconds, 0);
  expect(length).toBeGreaterThanOrEqual(45);
  expect(length).toBeLessThanOrEqual(90);

  for (const { captions, seconds } of scenes) {
    captions.forEach(({ en, from = 0 }, index) => {
      expect((captions[index + 1]?.from ?? seconds) - from, en).toBeGreaterThanOrEqual(3);
    });
  }
});

describe('the drawn compressions', () => {
  test('are 5 to 6 cm deep', () => {
    const [, depth] = subtract(breastbone(collapsed(0, 1)), breastbone(collapsed(0, 0)));
    expect(depth / CM).toBeGreaterThanOrEqual(5);
    expect(depth / CM).toBeLessThanOrEqual(6);
  });

  test.each([0, 0.5, 1])(
    'keep hands and shoulders over the breastbone at %d of a push',
    (pressed) => {
      const patient = collapsed(0, pressed);
      const rescuer = compressing(daughter, overChest(pressed), patient, 90);
      const [across, , along] = subtract(rescuer.collar, breastbone(patient));
      expect(Math.hypot(across, along) / CM).toBeLessThan(2);
      expect(Math.hypot(...subtract(rescuer.leftArm.end, breastbone(patient))) / CM).toBeLessThan(
        4,
      );
    },
  );

  test('take a whole number of frames, so they stay on the click', () => {
    expect(beats(1) * FPS).toBeCloseTo(12, 9);
  });
});

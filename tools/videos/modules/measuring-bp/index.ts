import type { Video } from '../../scene';
import { arm } from './arm';
import { cuff } from './cuff';
import { prepare } from './prepare';
import { sit } from './sit';
import { twice } from './twice';
import { veryHigh } from './very-high';

export const measuringBp: Video = {
  slug: 'measuring-bp',
  title: { en: 'Measuring BP', hi: 'बीपी नापना' },
  poster: arm,
  scenes: [prepare, sit, cuff, arm, twice, veryHigh],
};

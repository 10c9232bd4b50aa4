import type { Video } from '../../scene';
import { bleeding } from './bleeding';
import { knowThem } from './know-them';
import { missedDose } from './missed-dose';
import { painkillers } from './painkillers';
import { routine } from './routine';
import { stent } from './stent';

export const heartMedicines: Video = {
  slug: 'heart-medicines',
  title: { en: 'Heart medicines', hi: 'दिल की दवाएँ' },
  poster: routine,
  scenes: [routine, stent, knowThem, missedDose, painkillers, bleeding],
};

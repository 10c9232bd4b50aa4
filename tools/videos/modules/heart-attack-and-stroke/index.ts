import type { Video } from '../../scene';
import { aspirin } from './aspirin';
import { callFirst } from './call-first';
import { chestSigns } from './chest-signs';
import { otherSigns } from './other-signs';
import { sitAndStay } from './sit-and-stay';
import { strokeAct } from './stroke-act';
import { strokeSigns } from './stroke-signs';

export const heartAttackAndStroke: Video = {
  slug: 'heart-attack-and-stroke',
  title: { en: 'Heart attack and stroke', hi: 'हार्ट अटैक और स्ट्रोक' },
  poster: chestSigns,
  scenes: [chestSigns, otherSigns, callFirst, sitAndStay, aspirin, strokeSigns, strokeAct],
};

import type { Video } from '../scene';
import { activityAndWoundCare } from './activity-and-wound-care';
import { fallsAndFainting } from './falls-and-fainting';
import { handsOnlyCpr } from './hands-only-cpr';
import { heartAttackAndStroke } from './heart-attack-and-stroke';
import { heartMedicines } from './heart-medicines';
import { indianKitchen } from './indian-kitchen';
import { measuringBp } from './measuring-bp';
import { moodAndSelfCare } from './mood-and-self-care';
import { oxygenSugarWeight } from './oxygen-sugar-weight';

export const videos: Video[] = [
  heartAttackAndStroke,
  handsOnlyCpr,
  fallsAndFainting,
  measuringBp,
  oxygenSugarWeight,
  heartMedicines,
  indianKitchen,
  activityAndWoundCare,
  moodAndSelfCare,
];

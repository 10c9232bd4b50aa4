import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { checkInjury } from './modules/falls-and-fainting/check-injury';
import { legsUp } from './modules/falls-and-fainting/legs-up';
import { hands } from './modules/hands-only-cpr/hands';
import { push } from './modules/hands-only-cpr/push';
import { sitAndStay } from './modules/heart-attack-and-stroke/sit-and-stay';
import { strokeSigns } from './modules/heart-attack-and-stroke/stroke-signs';
import { bleeding } from './modules/heart-medicines/bleeding';
import { lowSugar } from './modules/oxygen-sugar-weight/low-sugar';
import { beatLoopArguments } from './render/sound';
import { saveStill } from './render/stills';

const CARD_WIDTH = 640;

const cards = {
  'cpr-hands': hands,
  'cpr-push': push,
  'chest-pain': sitAndStay,
  stroke: strokeSigns,
  faint: legsUp,
  fall: checkInjury,
  'low-sugar': lowSugar,
  bleeding,
};

/** The pictures and the beat that the app bundles, so that first aid needs no network. */
export async function renderFirstAid(folder: string) {
  for (const [name, scene] of Object.entries(cards))
    await saveStill(scene, folder, name, CARD_WIDTH);
  execFileSync('ffmpeg', [
    '-y',
    '-loglevel',
    'error',
    ...beatLoopArguments,
    '-bitexact',
    join(folder, 'cpr-beat.wav'),
  ]);
}

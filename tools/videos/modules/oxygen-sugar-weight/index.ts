import type { Video } from '../../scene';
import { fingerPrick } from './finger-prick';
import { fluid } from './fluid';
import { lowSugar } from './low-sugar';
import { oximeterOn } from './oximeter-on';
import { oxygenNumbers } from './oxygen-numbers';
import { weigh } from './weigh';

export const oxygenSugarWeight: Video = {
  slug: 'oxygen-sugar-weight',
  title: { en: 'Oxygen, sugar and weight', hi: 'ऑक्सीजन, शुगर और वज़न' },
  poster: oximeterOn,
  scenes: [oximeterOn, oxygenNumbers, fingerPrick, lowSugar, weigh, fluid],
};

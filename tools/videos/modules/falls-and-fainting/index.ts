import type { Video } from '../../scene';
import { checkInjury } from './check-injury';
import { getUp } from './get-up';
import { headInjury } from './head-injury';
import { legsUp } from './legs-up';
import { onSide } from './on-side';
import { safeHome } from './safe-home';
import { warning } from './warning';

export const fallsAndFainting: Video = {
  slug: 'falls-and-fainting',
  title: { en: 'Falls and fainting', hi: 'गिरना और बेहोशी' },
  poster: legsUp,
  scenes: [warning, legsUp, onSide, checkInjury, getUp, headInjury, safeHome],
};

import type { Video } from '../../scene';
import { noLifting } from './no-lifting';
import { pillow } from './pillow';
import { stentSite } from './stent-site';
import { talkTest } from './talk-test';
import { walk } from './walk';
import { wound } from './wound';

export const activityAndWoundCare: Video = {
  slug: 'activity-and-wound-care',
  title: { en: 'Activity and wound care', hi: 'सैर और घाव की देखभाल' },
  poster: walk,
  scenes: [walk, talkTest, noLifting, stentSite, pillow, wound],
};

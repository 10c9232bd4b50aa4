import type { Video } from '../../scene';
import { crisis } from './crisis';
import { depression } from './depression';
import { listen } from './listen';
import { ownHealth } from './own-health';
import { share } from './share';
import { tobacco } from './tobacco';

export const moodAndSelfCare: Video = {
  slug: 'mood-and-self-care',
  title: { en: 'Mood, tobacco and you', hi: 'मन, तंबाकू और आपकी सेहत' },
  poster: listen,
  scenes: [listen, depression, crisis, tobacco, share, ownHealth],
};

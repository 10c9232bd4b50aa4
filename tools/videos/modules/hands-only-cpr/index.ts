import type { Video } from '../../scene';
import { aed } from './aed';
import { call } from './call';
import { check } from './check';
import { hands } from './hands';
import { keepGoing } from './keep-going';
import { posture } from './posture';
import { push } from './push';

export const handsOnlyCpr: Video = {
  slug: 'hands-only-cpr',
  title: { en: 'Hands-only CPR', hi: 'सिर्फ़ हाथों से CPR' },
  poster: push,
  scenes: [check, call, hands, posture, push, aed, keepGoing],
};

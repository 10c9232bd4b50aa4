import type { Video } from '../../scene';
import { hiddenSalt } from './hidden-salt';
import { oil } from './oil';
import { salt } from './salt';
import { saltSubstitute } from './salt-substitute';
import { sweets } from './sweets';
import { thali } from './thali';

export const indianKitchen: Video = {
  slug: 'indian-kitchen',
  title: { en: 'The Indian kitchen', hi: 'दिल के लिए रसोई' },
  poster: thali,
  scenes: [salt, hiddenSalt, thali, oil, sweets, saltSubstitute],
};

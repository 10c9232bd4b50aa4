import { useEffect } from 'react';
import { preloadFirstAid } from './media';

/** Render it inside the role guard: other roles pass through the caregiver's layout on startup. */
export function FirstAidPreloader() {
  useEffect(preloadFirstAid, []);
  return null;
}

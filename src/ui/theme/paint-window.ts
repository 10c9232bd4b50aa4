import type { Language } from '@dilasa/core/people';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { palettes, type Scheme } from './tokens';

export interface WindowLook {
  scheme: Scheme;
  language: Language;
}

/** Colours what lies behind the app, which shows under the keyboard and between screens. */
export function paintWindow({ scheme }: WindowLook) {
  void setBackgroundColorAsync(palettes[scheme].page);
}

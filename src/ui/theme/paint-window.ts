import { setBackgroundColorAsync } from 'expo-system-ui';
import { palettes, type Scheme } from './tokens';

/** Colours what lies behind the app, which shows under the keyboard and between screens. */
export function paintWindow(scheme: Scheme) {
  void setBackgroundColorAsync(palettes[scheme].page);
}

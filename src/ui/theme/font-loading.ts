import { useFonts } from 'expo-font';
import { fontFiles, type FontName } from './fonts';

export const fontFamily = (name: FontName): string => name;

/** True once text can be drawn. A font that fails leaves the phone's own, never a blank app. */
export function useFontsReady() {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || error !== null;
}

import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { useFonts } from 'expo-font';
import type { Face, FontName, Script } from './faces';

const files: Record<FontName, number> = {
  IBMPlexMono_500Medium,
  Manrope_500Medium,
  Manrope_700Bold,
  Manrope_800ExtraBold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_700Bold,
};

export const fontFamily = (face: Face, script: Script): string => face[script];

/** True once text can be drawn. A font that fails leaves the phone's own, never a blank app. */
export function useFontsReady() {
  const [loaded, error] = useFonts(files);
  return loaded || error !== null;
}

/// <reference lib="dom.iterable" />
import ManropeVariable from '@fontsource-variable/manrope/files/manrope-latin-wght-normal.woff2';
import IBMPlexMono_500Medium from '@fontsource/ibm-plex-mono/files/ibm-plex-mono-latin-500-normal.woff2';
import NotoSansDevanagari_400Regular from '@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff2';
import NotoSansDevanagari_700Bold from '@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-700-normal.woff2';
import { noop } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { faces, type Face, type FontName, type Script } from './faces';

/** The phone's fonts, each cut down to one script. `weight` selects a variable font's instance. */
const fonts: Record<FontName, { file: string; weight?: string }> = {
  IBMPlexMono_500Medium: { file: IBMPlexMono_500Medium },
  Manrope_500Medium: { file: ManropeVariable, weight: '500' },
  Manrope_700Bold: { file: ManropeVariable, weight: '700' },
  Manrope_800ExtraBold: { file: ManropeVariable, weight: '800' },
  NotoSansDevanagari_400Regular: { file: NotoSansDevanagari_400Regular },
  NotoSansDevanagari_700Bold: { file: NotoSansDevanagari_700Bold },
};

for (const [name, { file, weight }] of Object.entries(fonts)) {
  const source = `url("${Asset.fromModule(file).uri}")`;
  const font = new FontFace(name, source, { display: 'swap', weight });
  document.fonts.add(font);
  // The browser loads any other font when text first needs it, so English never downloads Devanagari.
  if (Object.values(faces).some(({ latin }) => latin === name)) font.load().catch(noop);
}

export function fontFamily(face: Face, script: Script) {
  if (script === 'latin') return `${face.latin}, system-ui, sans-serif`;
  // Digits and Latin words within Hindi are always Manrope.
  const { latin } = face === faces.mono ? faces.bold : face;
  return `${latin}, ${face.devanagari}, system-ui, sans-serif`;
}

export const useFontsReady = () => true;

/// <reference lib="dom.iterable" />
import { Asset } from 'expo-asset';
import { fontFiles, type FontName } from './fonts';

// Declared but not loaded: the browser fetches a face when text first needs it, so an English
// visit never downloads Devanagari.
for (const [name, file] of Object.entries(fontFiles)) {
  const source = `url("${Asset.fromModule(file).uri}")`;
  document.fonts.add(new FontFace(name, source, { display: 'swap' }));
}

export const fontFamily = (name: FontName) => `${name}, system-ui, sans-serif`;

export const useFontsReady = () => true;

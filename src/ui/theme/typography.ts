import { StyleSheet, type TextStyle } from 'react-native';
import { faces } from './faces';
import { fontFamily } from './fonts';

interface Step {
  face: keyof typeof faces;
  size: number;
  leading: number;
  tracking?: number;
}

const scale = {
  giant: { face: 'heavy', size: 80, leading: 88, tracking: -2 },
  hero: { face: 'heavy', size: 40, leading: 48, tracking: -1.2 },
  title: { face: 'heavy', size: 29, leading: 35, tracking: -0.8 },
  value: { face: 'heavy', size: 27, leading: 33, tracking: -0.5 },
  heading: { face: 'heavy', size: 24, leading: 30, tracking: -0.6 },
  subheading: { face: 'bold', size: 20, leading: 27, tracking: -0.2 },
  lead: { face: 'regular', size: 20, leading: 28 },
  body: { face: 'regular', size: 17, leading: 24 },
  strong: { face: 'bold', size: 17, leading: 24 },
  detail: { face: 'regular', size: 15, leading: 21 },
  label: { face: 'bold', size: 15, leading: 21 },
  caption: { face: 'regular', size: 13, leading: 18 },
  tag: { face: 'bold', size: 13, leading: 18 },
  eyebrow: { face: 'mono', size: 13, leading: 18, tracking: 1.4 },
} satisfies Record<string, Step>;

export type TextVariant = keyof typeof scale;

const sheetOf = (style: (step: Step) => TextStyle) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(scale).map(([variant, step]) => [variant, style(step)])),
  );

const latin = sheetOf(({ face, size, leading, tracking = 0 }) => ({
  fontFamily: fontFamily(faces[face], 'latin'),
  fontSize: size,
  lineHeight: leading,
  letterSpacing: tracking,
  textTransform: face === 'mono' ? 'uppercase' : 'none',
}));

// Letter spacing would break the headline that joins a word, and vowel signs need taller lines.
const devanagari = sheetOf(({ face, size }) => ({
  fontFamily: fontFamily(faces[face], 'devanagari'),
  fontSize: size,
  lineHeight: Math.ceil(size * 1.45),
  letterSpacing: 0,
}));

/** The script of the text itself decides, so a Hindi name is set well on an English screen. */
const scriptOf = (text: string) => (/[\u0900-\u097f]/.test(text) ? 'devanagari' : 'latin');

const styles = { latin, devanagari };

export const typeStyle = (variant: TextVariant, text: string) => styles[scriptOf(text)][variant];

/** Body text may double with the system font scale. Larger variants scale less. */
export function getMaxFontScale(variant: TextVariant) {
  const { size } = scale[variant];
  if (size <= scale.body.size) return 2;
  return size <= scale.lead.size ? 1.7 : 1.4;
}

/** An input takes no line height, with which iOS would draw its text off centre. */
export function inputStyle(variant: TextVariant, text: string): TextStyle {
  const { face, size } = scale[variant];
  return { fontFamily: fontFamily(faces[face], scriptOf(text)), fontSize: size };
}

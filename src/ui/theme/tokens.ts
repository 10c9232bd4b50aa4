const light = {
  page: '#F6F2EA',
  card: '#FFFFFF',
  line: '#E6E0D4',
  /** The border of an input, which needs more contrast than a hairline. */
  edge: '#83898A',
  track: '#E6E0D4',
  glow: '#F6F2EA',
  ink: '#16191A',
  onInk: '#FFFDF8',
  muted: '#565B5C',
  mutedWash: '#EEE9DF',
  accent: '#0B6470',
  accentWash: '#E1EEEE',
  good: '#1B6B43',
  goodWash: '#E2F1E7',
  warning: '#8A5300',
  warningWash: '#FCEFD2',
  critical: '#B4231C',
  criticalWash: '#FCE6E2',
  ecgPaper: '#FFF7F5',
  ecgRule: '#E8A39B',
  /** For the logo and pictures, never for a status. */
  marigold: '#F0A030',
  sos: '#C62A20',
  emergency: '#A81F17',
  white: '#FFFFFF',
  black: '#000000',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  ...light,
  page: '#0E1415',
  card: '#192122',
  line: '#2A3435',
  edge: '#718081',
  track: '#2A3435',
  glow: '#1B3438',
  ink: '#F3F5F4',
  onInk: '#16191A',
  muted: '#AEB8B8',
  mutedWash: '#252E2F',
  accent: '#7CD3DA',
  accentWash: '#17343A',
  good: '#86D9A8',
  goodWash: '#163324',
  warning: '#F0C674',
  warningWash: '#382D13',
  critical: '#FF9C92',
  criticalWash: '#411D1A',
  ecgPaper: '#1D1818',
  ecgRule: '#6E4541',
};

/** White on red, so that any part of the kit can stand on an emergency page unchanged. */
const emergency: Palette = {
  ...light,
  page: light.emergency,
  card: light.emergency,
  glow: light.emergency,
  line: light.white,
  edge: light.white,
  track: '#BC524B',
  ink: light.white,
  onInk: light.ink,
  muted: '#FFE9E6',
  mutedWash: '#861811',
  accent: light.white,
  accentWash: '#861811',
};

export const palettes = { light, dark, emergency };
export type Scheme = keyof typeof palettes;

export const colorNames = Object.keys(light) as ColorName[];

export const layout = {
  gutter: 20,
  /** The phone-width column that family screens keep on a wide window. */
  column: 480,
  /** The widest that a staff page grows. */
  desk: 960,
  /** From this window width, staff get a sidebar and a list beside its detail. */
  wideFrom: 1024,
};

/** `accentWash` is `accent-wash` in a class or a CSS variable. */
export const cssName = (name: ColorName) => name.replace(/[A-Z]/g, '-$&').toLowerCase();

const channels = (hex: string) =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16)).join(' ');

export const cssVariables = (scheme: Scheme) =>
  Object.fromEntries(
    colorNames.map((name) => [`--${cssName(name)}`, channels(palettes[scheme][name])]),
  );

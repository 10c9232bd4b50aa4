import { palette } from '../drawing';

export interface Person {
  skin: string;
  /** The neck, ears and nose. */
  skinShade: string;
  hair: string;
  hairstyle: 'receding' | 'short' | 'plait' | 'bun';
  build: 'broad' | 'slight';
  outfit: 'kurta' | 'kameez' | 'sari' | 'shirt' | 'coat' | 'bare';
  top: string;
  sleeve: string;
  /** 1 reaches the elbow and 2 the hand. */
  sleeveLength: number;
  bottom: string;
  /** The placket, dupatta, sari border or stethoscope. */
  trim: string;
  /** Barefoot without. */
  shoes?: string;
  moustache?: boolean;
  bindi?: boolean;
  glasses?: boolean;
  /** Seconds between blinks, so that no two people blink together. */
  blinkEvery: number;
}

export const father: Person = {
  skin: '#BC8257',
  skinShade: '#A26A43',
  hair: '#8F999B',
  hairstyle: 'receding',
  build: 'broad',
  outfit: 'kurta',
  top: palette.teal,
  sleeve: '#17808D',
  sleeveLength: 1.45,
  bottom: palette.slate,
  trim: palette.aqua,
  shoes: '#5A3A24',
  moustache: true,
  blinkEvery: 3.7,
};

export const daughter: Person = {
  skin: '#C98F63',
  skinShade: '#AF764D',
  hair: '#251C1E',
  hairstyle: 'plait',
  build: 'slight',
  outfit: 'kameez',
  top: palette.rose,
  sleeve: '#DC7094',
  sleeveLength: 0.7,
  bottom: palette.plum,
  trim: palette.marigold,
  shoes: palette.darkWood,
  bindi: true,
  blinkEvery: 2.9,
};

export const mother: Person = {
  skin: '#B0764E',
  skinShade: '#965F3B',
  hair: '#6F7779',
  hairstyle: 'bun',
  build: 'slight',
  outfit: 'sari',
  top: palette.plum,
  sleeve: '#854878',
  sleeveLength: 0.7,
  bottom: '#E39A2D',
  trim: '#9C3A45',
  bindi: true,
  glasses: true,
  blinkEvery: 3.3,
};

export const son: Person = {
  skin: '#A56C44',
  skinShade: '#8B5633',
  hair: '#1D1819',
  hairstyle: 'short',
  build: 'broad',
  outfit: 'shirt',
  top: '#4F74B8',
  sleeve: '#688BCB',
  sleeveLength: 0.65,
  bottom: '#2B3556',
  trim: '#A9C0EA',
  shoes: palette.ink,
  blinkEvery: 4.3,
};

export const doctor: Person = {
  skin: '#A9714A',
  skinShade: '#8F5A37',
  hair: '#251C1E',
  hairstyle: 'bun',
  build: 'slight',
  outfit: 'coat',
  top: palette.white,
  sleeve: '#DCE5E7',
  sleeveLength: 1.6,
  bottom: palette.teal,
  trim: palette.slate,
  shoes: palette.ink,
  glasses: true,
  blinkEvery: 3.1,
};

export const bareChested: Person = {
  ...father,
  outfit: 'bare',
  top: father.skin,
  sleeve: father.skin,
  sleeveLength: 0,
};

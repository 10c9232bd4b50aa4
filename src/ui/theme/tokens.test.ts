import { expect, test } from 'vitest';
import { palettes } from './tokens';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors: string[]) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const on = (texts: string[], grounds: string[]) =>
  texts.flatMap((text) => grounds.map((ground) => [text, ground]));

const weakerThan = (least: number, palette: object, pairs: string[][]) =>
  pairs.filter(([text, ground]) => contrast(palette[text], palette[ground]) < least);

const tones = ['muted', 'accent', 'good', 'warning', 'critical'];

test.each(['light', 'dark'])('%s text keeps a contrast of 4.5, and input borders 3', (scheme) => {
  const text = [
    ...on(['ink', ...tones], ['page', 'card', 'glow']),
    ...tones.flatMap((tone) => on([tone, 'ink', 'muted'], [`${tone}Wash`])),
    ...on(['onInk'], ['ink', 'good', 'accent']),
    ...on(['white'], ['sos', 'emergency']),
  ];
  expect(weakerThan(4.5, palettes[scheme], text)).toEqual([]);
  expect(weakerThan(3, palettes[scheme], on(['edge'], ['page', 'card']))).toEqual([]);
});

test('text on an emergency page keeps a contrast of 4.5', () => {
  const text = [...on(['ink', 'muted', 'accent'], ['page', 'accentWash']), ['onInk', 'ink']];
  expect(weakerThan(4.5, palettes.emergency, text)).toEqual([]);
});

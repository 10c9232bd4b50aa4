import type { Language } from '@dilasa/core/people';
import sharp from 'sharp';
import { palette } from '../drawing';
import { BAND_HEIGHT, WIDTH } from './format';

/** 42 pixels of 960 are 14 points on a phone 320 wide. */
const typefaces = {
  en: { font: 'Manrope Ultra-Bold 42', spacing: -7 },
  hi: { font: 'Noto Sans Devanagari Bold 42', spacing: 0 },
} satisfies Record<Language, object>;

const LINE_WIDTH = WIDTH - 70;

/** A break at a comma or a sentence's end is worth this many letters of imbalance. */
const PAUSE_WORTH = 14;

/** The ways to set the words, best first: one line, then two that break near the middle. */
function layouts(words: string) {
  const cost = ({ index, 1: pause }: RegExpExecArray) =>
    Math.abs(index - words.length / 2) - (pause ? PAUSE_WORTH : 0);
  const breaks = [...words.matchAll(/(?<=([,.:?।])?) /g)].sort((a, b) => cost(a) - cost(b));
  return [
    words,
    ...breaks.map(({ index }) => `${words.slice(0, index)}\n${words.slice(index + 1)}`),
  ];
}

async function typeset(words: string, language: Language) {
  for (const lines of layouts(words)) {
    const markup = lines.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    const text = `<span foreground="${palette.ink}">${markup}</span>`;
    const { data, info } = await sharp({
      text: { text, ...typefaces[language], align: 'centre', rgba: true },
    })
      .png()
      .toBuffer({ resolveWithObject: true });
    if (info.width <= LINE_WIDTH) return data;
  }
  throw new Error(`This caption does not fit on two lines: ${words}`);
}

/** The top rows of a frame, as raw RGBA. */
export async function band(words: string, language: Language) {
  return sharp({
    create: { width: WIDTH, height: BAND_HEIGHT, channels: 4, background: palette.white },
  })
    .composite([{ input: await typeset(words, language) }])
    .raw()
    .toBuffer();
}

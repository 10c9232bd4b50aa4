import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { MARK_SIDE, markPaths } from '../../src/ui/logo-mark';
import { palettes } from '../../src/ui/theme/tokens';

const { light, dark } = palettes;

interface Picture {
  pixels: number;
  /** How much of the picture's side the mark takes. */
  share: number;
  hand: string;
  heart?: string;
  ground?: string;
  rounded?: boolean;
}

const pictures = {
  icon: { pixels: 1024, share: 0.72, hand: light.page, ground: light.accent },
  // Android crops this one to any shape, and promises to keep only a circle of 61%.
  'adaptive-icon': { pixels: 1024, share: 0.52, hand: light.page },
  'notification-icon': { pixels: 96, share: 1, hand: light.white, heart: light.white },
  favicon: { pixels: 96, share: 0.82, hand: light.page, ground: light.accent, rounded: true },
  splash: { pixels: 512, share: 1, hand: light.accent },
  'splash-dark': { pixels: 512, share: 1, hand: dark.accent },
} satisfies Record<string, Picture>;

function draw({ pixels, share, hand, heart = light.marigold, ground = 'none', rounded }: Picture) {
  const side = MARK_SIDE / share;
  const margin = (side - MARK_SIDE) / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${side} ${side}">
      <rect width="${side}" height="${side}" rx="${rounded ? side / 4 : 0}" fill="${ground}" />
      <g transform="translate(${margin} ${margin})">
        <path d="${markPaths.heart}" fill="${heart}" />
        <path d="${markPaths.hand}" fill="${hand}" />
      </g>
    </svg>`;
}

async function render(name: string, picture: Picture) {
  const image = sharp(Buffer.from(draw(picture)));
  // The App Store refuses an icon that has an alpha channel.
  if (picture.ground && !picture.rounded) image.removeAlpha();
  await image.png().toFile(join('assets', `${name}.png`));
}

writeFileSync(join('public', 'splash.svg'), draw(pictures.favicon).trim());
void Promise.all(Object.entries(pictures).map(([name, picture]) => render(name, picture)));

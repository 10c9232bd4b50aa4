import { join } from 'node:path';
import { languages } from '@dilasa/core/people';
import sharp, { type Sharp } from 'sharp';
import type { Scene, Video } from '../scene';
import { band } from './band';
import { BAND_HEIGHT, HEIGHT, WIDTH } from './format';
import { picture } from './picture';

const saveWebp = (image: Sharp, folder: string, name: string) =>
  image
    .removeAlpha()
    .webp({ quality: 80, smartSubsample: true })
    .toFile(join(folder, `${name}.webp`));

const still = (scene: Scene, width: number, height: number) =>
  sharp(picture(scene.draw(scene.still), width, height));

export const saveStill = (scene: Scene, folder: string, name = scene.id, width = WIDTH) =>
  saveWebp(still(scene, width, (width * HEIGHT) / WIDTH), folder, name);

/** A picture for each scene, and a titled poster in each language. */
export async function renderStills({ scenes, poster, title }: Video, folder: string) {
  for (const scene of scenes) await saveStill(scene, folder);

  const action = await still(poster, WIDTH, HEIGHT - BAND_HEIGHT)
    .raw()
    .toBuffer();
  for (const language of languages) {
    const pixels = Buffer.concat([await band(title[language], language), action]);
    const titled = sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 4 } });
    await saveWebp(titled, folder, `poster.${language}`);
  }
}

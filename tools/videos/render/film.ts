import { join } from 'node:path';
import { languages, type Language } from '@dilasa/core/people';
import sharp from 'sharp';
import type { Caption, Scene, Video } from '../scene';
import { band } from './band';
import { startEncoder } from './encoder';
import { BAND_HEIGHT, FPS, frameCount, HEIGHT, WIDTH } from './format';
import { moment, picture } from './picture';
import { soundArguments } from './sound';

/** Every frame's caption and action. A picture that has not changed is not rasterised again. */
async function* frames(scenes: Scene[]) {
  let drawn = Buffer.alloc(0);
  let action: Buffer = Buffer.alloc(0);
  for (const scene of scenes) {
    for (let frame = 0; frame < frameCount(scene); frame++) {
      const t = frame / FPS;
      const svg = picture(moment(scene, t), WIDTH, HEIGHT - BAND_HEIGHT);
      if (!svg.equals(drawn)) action = await sharp(svg).raw().toBuffer();
      drawn = svg;
      const caption = scene.captions.findLast(({ from = 0 }) => from <= t) ?? scene.captions[0];
      yield { caption, action };
    }
  }
}

/** One language's video, which sets its own captions above the action that both share. */
async function startEdition(video: Video, language: Language, folder: string) {
  const encoder = await startEncoder(
    join(folder, `video.${language}.mp4`),
    soundArguments(video.scenes),
  );
  const bands = new Map<Caption, Buffer>();
  return {
    finish: encoder.finish,
    async addFrame(caption: Caption, action: Buffer) {
      const top = bands.get(caption) ?? (await band(caption[language], language));
      bands.set(caption, top);
      await encoder.write(top);
      await encoder.write(action);
    },
  };
}

export async function renderFilms(video: Video, folder: string) {
  const editions = await Promise.all(
    languages.map((language) => startEdition(video, language, folder)),
  );
  for await (const { caption, action } of frames(video.scenes)) {
    await Promise.all(editions.map((edition) => edition.addFrame(caption, action)));
  }
  await Promise.all(editions.map((edition) => edition.finish()));
}

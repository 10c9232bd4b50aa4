import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { FPS, HEIGHT, WIDTH } from './format';

const input = `-f rawvideo -pixel_format rgba -video_size ${WIDTH}x${HEIGHT} -framerate ${FPS} -i -`;

const output = [
  '-vf scale=out_color_matrix=bt709,format=yuv420p',
  '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
  '-c:v libx264 -preset faster -tune animation -crf 26 -level 3.1 -threads 1',
  // A keyframe every three seconds and the index first, so that playing and seeking start at once.
  `-g ${3 * FPS} -movflags +faststart`,
].join(' ');

/** Starts ffmpeg, to turn the raw frames written to it into an MP4. */
export async function startEncoder(file: string, sound: string[]) {
  const ffmpeg = spawn(
    'ffmpeg',
    ['-y', '-loglevel', 'error', ...input.split(' '), ...sound, ...output.split(' '), file],
    { stdio: ['pipe', 'inherit', 'inherit'] },
  );
  await once(ffmpeg, 'spawn');

  return {
    async write(pixels: Buffer) {
      if (!ffmpeg.stdin.write(pixels)) await once(ffmpeg.stdin, 'drain');
    },
    async finish() {
      ffmpeg.stdin.end();
      await once(ffmpeg, 'close');
      if (ffmpeg.exitCode !== 0) throw new Error(`ffmpeg could not write ${file}`);
    },
  };
}

import { beats } from '../motion';
import type { Scene } from '../scene';
import { FPS, frameCount } from './format';

/** A click on every beat between two moments, as an ffmpeg expression of the time `t`. */
function clicks(start: number, end: number) {
  const sinceBeat = `mod(t-${start},${beats(1)})`;
  return `between(t,${start},${end - 0.01})*0.9*sin(2*PI*880*${sinceBeat})*exp(-30*${sinceBeat})`;
}

/** At this rate a beat is a whole number of samples, so a loop has no seam. */
const SAMPLE_RATE = 22_000;

const synthesise = (expression: string, seconds: number) => [
  '-f',
  'lavfi',
  '-t',
  String(seconds),
  '-i',
  `aevalsrc='${expression}':s=${SAMPLE_RATE}`,
];

/** ffmpeg's arguments for six seconds of the beat alone. */
export const beatLoopArguments = synthesise(clicks(0, beats(11)), beats(11));

/** ffmpeg's arguments for a video's sound: a click on each compression, or no track at all. */
export function soundArguments(scenes: Scene[]) {
  const spans: string[] = [];
  let start = 0;
  for (const scene of scenes) {
    const end = start + frameCount(scene) / FPS;
    if (scene.beat) spans.push(clicks(start, end));
    start = end;
  }
  if (spans.length === 0) return [];
  return [...synthesise(spans.join('+'), start), '-c:a', 'aac', '-ar', '22050', '-b:a', '24k'];
}

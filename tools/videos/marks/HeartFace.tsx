import { At, palette, type Placement, Stroke } from '../drawing';
import { mix } from '../motion';
import { Heart } from './Heart';

/** A heart whose `mood` runs from 0, strained, to 1, content. */
export function HeartFace({ mood, ...at }: Placement & { mood: number }) {
  return (
    <At {...at}>
      <Heart scale={4} colour={palette.steel} />
      <Heart scale={4} colour={palette.coral} opacity={mood} />
      <Stroke d="M-20 -14v3M20 -14v3" colour={palette.ink} width={8} />
      <Stroke
        d={`M-14 ${mix(16, 8, mood)}Q0 ${mix(2, 26, mood)} 14 ${mix(16, 8, mood)}`}
        colour={palette.ink}
        width={4.5}
      />
    </At>
  );
}

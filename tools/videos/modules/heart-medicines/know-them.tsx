import { At, palette, Stroke } from '../../drawing';
import { HeartFace } from '../../marks';
import { cos, ease, mix, pop, sin, swing } from '../../motion';
import { Tablet } from '../../props';
import type { Scene } from '../../scene';
import { Backdrop } from '../../sets';

const tablets = [palette.white, palette.coral, palette.marigold, palette.aqua];

export const knowThem: Scene = {
  id: 'know-them',
  seconds: 9,
  still: 8,
  captions: [
    {
      en: 'Feeling well means the medicines are working. Keep going',
      hi: 'तबीयत ठीक है, यानी दवा काम कर रही है। दवा जारी रखें',
    },
  ],
  draw(t) {
    const eased = ease(t, 3, 2);
    const heartbeat = mix(swing(t, 0.42), swing(t, 1), eased);
    return (
      <Backdrop>
        <At y={-158}>
          <At scale={pop(t, 4.6)}>
            <Stroke
              d="M0 -122Q50 -92 104 -92Q116 70 0 130Q-116 70 -104 -92Q-50 -92 0 -122Z"
              colour={palette.teal}
              fill={palette.white}
              width={12}
            />
          </At>
          <HeartFace mood={eased} scale={1.1 + 0.12 * heartbeat} />
          {tablets.map((colour, index) => {
            const angle = 45 + index * 90 + 180 * ease(t, 0.5, 6.5);
            return (
              <Tablet
                key={colour}
                x={245 * cos(angle)}
                y={160 * sin(angle)}
                colour={colour}
                scale={3 * pop(t, 0.6 + index * 0.6)}
              />
            );
          })}
        </At>
      </Backdrop>
    );
  },
};

import { arc, At, palette, Stroke, through } from '../../drawing';
import { Badge } from '../../marks';
import { during, ease, mix, pop, sin } from '../../motion';
import { Moon, Pot, Spoon, Sun } from '../../props';
import type { Scene } from '../../scene';
import { Counter } from './Counter';
import { SaltHeap } from './food/SaltHeap';
import { Grains } from './Grains';

export const salt: Scene = {
  id: 'salt',
  seconds: 10,
  still: 9,
  captions: [
    { en: 'Under one teaspoon of salt a day', hi: 'दिन भर में एक छोटे चम्मच से कम नमक' },
    {
      from: 5,
      en: 'That is for all of one person’s meals together',
      hi: 'एक व्यक्ति के पूरे दिन के खाने में, सब मिलाकर',
    },
  ],
  draw(t) {
    const levelled = ease(t, 1.6, 2.2);
    const day = ease(t, 5.2, 3);
    const sky = arc(250, -48, mix(-48, 48, day), { x: 0, y: -56 });
    return (
      <Counter>
        <Pot x={240} scale={1.9} />
        <SaltHeap x={-10} scale={1.3 * levelled * (1 - ease(t, 4.4))} />
        <Grains t={t} x={-10} y={-100} fall={80} opacity={during(t, 1.6, 3.5, 0.3)} />
        <Spoon
          x={-10}
          y={-118}
          scale={4.2}
          heap={mix(30, 4, levelled)}
          rotate={3 * sin(t * 1100) * during(t, 1.5, 3.5, 0.3)}
        />
        <Badge kind="cross" x={96} y={-196} scale={1.3 * pop(t, 0.4, 2)} />
        <Badge kind="tick" x={96} y={-196} scale={1.3 * pop(t, 4)} />
        <At opacity={ease(t, 5.2, 0.3)}>
          <Stroke d={through(...sky)} colour={palette.steel} width={5} dash="0 14" />
        </At>
        <Sun x={-214} y={-206} scale={1.2 * pop(t, 5)} />
        <Moon x={212} y={-200} colour={palette.indigo} scale={1.3 * pop(t, 8)} />
      </Counter>
    );
  },
};

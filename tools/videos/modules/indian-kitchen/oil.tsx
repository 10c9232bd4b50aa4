import { At, palette } from '../../drawing';
import { son } from '../../figure';
import { Badge, Drop } from '../../marks';
import { during, ease, mix, mixPoints, pop, steady, travel } from '../../motion';
import { LargeHand, Spoon } from '../../props';
import type { Scene } from '../../scene';
import { Counter } from './Counter';
import { OilBottle } from './food/OilBottle';
import { Stove } from './Stove';

export const oil: Scene = {
  id: 'oil',
  seconds: 10,
  still: 5.3,
  captions: [
    { en: 'Measure oil with a spoon. Do not pour', hi: 'तेल चम्मच से नापकर डालें, बोतल से नहीं' },
  ],
  draw(t) {
    const putDown = ease(t, 2.2, 1.4);
    const tipped = during(t, 5.4, 7.8);
    const spoon = travel(t, { x: 640, y: -250 }, [3.2, { x: 50, y: -226 }, 1.5]);
    return (
      <Counter>
        <OilBottle
          {...mixPoints({ x: -110, y: -240 }, { x: -240, y: -80 }, putDown)}
          rotate={mix(30, 75, ease(t, 0, 1.2)) * (1 - putDown)}
          scale={1.45}
        />
        <Badge kind="cross" x={20} y={-270} scale={1.4 * pop(t, 0.9, 2.4)} />
        {[6, 6.5, 7].map((start) => (
          <Drop
            key={start}
            x={22}
            y={mix(-196, -110, steady(t, start, 0.5) ** 2)}
            colour={palette.marigold}
            scale={pop(t, start - 0.2, start + 0.5)}
          />
        ))}
        <Stove t={t} x={10} scale={1.1} />
        <At {...spoon} rotate={-22 * tipped}>
          <Spoon flip scale={2.4} filling={palette.marigold} heap={7 * (1 - ease(t, 5.8, 1.4))} />
          <LargeHand person={son} x={190} y={-8} flip curl={1} scale={0.8} />
        </At>
        <Badge kind="tick" x={-40} y={-264} scale={1.3 * pop(t, 4.8)} />
      </Counter>
    );
  },
};

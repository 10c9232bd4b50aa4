import { At, palette, Stroke } from '../../drawing';
import { Badge } from '../../marks';
import { ease, mix, pop } from '../../motion';
import { Glass } from '../../props';
import type { Scene } from '../../scene';
import { Counter } from './Counter';
import { Fruit } from './food/Fruit';
import { Laddus } from './food/Laddus';

const fruit = [
  { x: 90, kind: 'guava', cut: false },
  { x: 270, kind: 'orange', cut: false },
  { x: 180, kind: 'guava', cut: true },
] as const;

export const sweets: Scene = {
  id: 'sweets',
  seconds: 8,
  still: 7,
  captions: [{ en: 'Whole fruit in place of sweets and juice', hi: 'मिठाई और जूस की जगह साबुत फल' }],
  draw(t) {
    const aside = ease(t, 2, 1.2);
    return (
      <Counter>
        <At x={-200 * aside} scale={mix(1.6, 1.15, aside)}>
          <Laddus x={-36} />
          <Stroke d="M88 -60L98 -116L116 -122" colour={palette.rose} width={5} />
          <Glass x={86} y={-44} scale={2.4} drink={palette.marigold} />
          <Badge kind="cross" x={30} y={-150} scale={1.1 * pop(t, 0.9)} />
        </At>
        {fruit.map(({ x, kind, cut }, index) => {
          const toGo = 1 - ease(t, 2.6 + index * 0.7, 1.5);
          return (
            <Fruit
              key={x}
              kind={kind}
              cut={cut}
              x={x + 520 * toGo}
              y={cut ? -36 : -62}
              rotate={480 * toGo}
              scale={cut ? 1.7 : 2.1}
            />
          );
        })}
        <Badge kind="tick" x={180} y={-200} scale={1.4 * pop(t, 5.6)} />
      </Counter>
    );
  },
};

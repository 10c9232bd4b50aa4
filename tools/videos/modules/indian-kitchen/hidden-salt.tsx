import { At } from '../../drawing';
import { Badge } from '../../marks';
import { during, ease, mix, pop, sin } from '../../motion';
import type { Scene } from '../../scene';
import { Counter } from './Counter';
import { Coriander } from './food/Coriander';
import { Flatbread } from './food/Flatbread';
import { Fruit } from './food/Fruit';
import { Namkeen } from './food/Namkeen';
import { Pickle } from './food/Pickle';
import { SaltHeap } from './food/SaltHeap';
import { Grains } from './Grains';

const salty = [
  { x: -220, food: <Pickle /> },
  { x: 0, food: <Flatbread kind="papad" y={-54} scale={1.08} /> },
  { x: 220, food: <Namkeen /> },
];

export const hiddenSalt: Scene = {
  id: 'hidden-salt',
  seconds: 11,
  still: 4.6,
  captions: [
    { en: 'Pickle, papad and namkeen hide salt', hi: 'अचार, पापड़ और नमकीन में नमक छिपा है' },
    {
      from: 6.4,
      en: 'Add taste with lemon, herbs and spices',
      hi: 'स्वाद के लिए नींबू, धनिया और मसाले डालें',
    },
  ],
  draw(t) {
    return (
      <Counter>
        <At x={-900 * ease(t, 6, 1.2)}>
          {salty.map(({ x, food }, index) => {
            const since = t - 0.6 - index * 1.1;
            return (
              <At key={x} x={x}>
                <Grains t={t} y={-116} fall={100} opacity={ease(since, 0.5, 0.3)} />
                <SaltHeap scale={1.2 * ease(since, 0.7, 2.2)} />
                <At
                  y={-120 * ease(since, 0)}
                  scale={1.45}
                  rotate={5 * sin(t * 800) * during(since, 0.5, 2)}
                >
                  {food}
                </At>
              </At>
            );
          })}
          <At x={900}>
            <Coriander x={90} scale={2.4} rotate={14 * ease(t, 7, 1)} />
            <Fruit kind="lemon" x={-110} y={-66} scale={2.3} />
            <Fruit
              kind="lemon"
              cut
              x={mix(300, -4, ease(t, 6.6, 1.8))}
              y={-48}
              rotate={-300 * ease(t, 6.6, 1.8)}
              scale={1.9}
            />
            <Badge kind="tick" x={-40} y={-236} scale={1.5 * pop(t, 8.5)} />
          </At>
        </At>
      </Counter>
    );
  },
};

import { arc, At, palette, through } from '../../drawing';
import { Badge, Guide } from '../../marks';
import { ease, mix, pop } from '../../motion';
import { Dhurrie } from '../../props';
import type { Scene } from '../../scene';
import { Backdrop } from '../../sets';
import { Flatbread } from './food/Flatbread';
import { Fruit } from './food/Fruit';
import { Katori } from './food/Katori';
import { Sabzi } from './food/Sabzi';

const helpings = [
  { x: -74, y: -66, food: <Sabzi scale={1.08} /> },
  { x: -130, y: 26, food: <Fruit kind="cucumber" cut scale={0.85} /> },
  { x: -112, y: 60, food: <Fruit kind="cucumber" cut scale={0.85} /> },
  { x: -52, y: 34, food: <Fruit kind="tomato" cut /> },
  { x: -52, y: 108, food: <Fruit kind="guava" cut scale={1.15} /> },
  { x: 72, y: 78, food: <Flatbread kind="roti" scale={1.08} /> },
  { x: 80, y: 62, food: <Flatbread kind="roti" scale={1.08} rotate={60} /> },
  { x: 52, y: -106, food: <Katori filling={palette.marigold} /> },
  { x: 114, y: -44, food: <Katori filling={palette.white} scale={0.9} /> },
];

export const thali: Scene = {
  id: 'thali',
  seconds: 11,
  still: 10,
  captions: [
    { en: 'Fill half the thali with vegetables and fruit', hi: 'आधी थाली सब्ज़ी और फल से भरें' },
    { from: 5.2, en: 'Roti, dal and curd share the other half', hi: 'बाकी आधी में रोटी, दाल और दही' },
  ],
  draw(t) {
    return (
      <Backdrop>
        <At y={-156}>
          <Dhurrie width={600} height={290} />
          <circle r={180} fill={palette.silver} stroke={palette.steel} strokeWidth={10} />
          <path d={`${through(...arc(172, 0, -180 * ease(t, 0.2, 1)))}L0 0Z`} fill={palette.mint} />
          <Guide
            from={{ x: 0, y: -170 }}
            to={{ x: 0, y: 172 }}
            drawn={ease(t, 0.2, 1)}
            colour={palette.green}
          />
          {helpings.map(({ x, y, food }, index) => {
            const served = ease(t, 1 + index * 0.85, 0.9);
            return (
              <At
                key={index}
                x={mix(Math.sign(x) * 600, x, served)}
                y={y}
                scale={mix(1.5, 1, served)}
              >
                {food}
              </At>
            );
          })}
          <Badge kind="tick" x={-186} y={-104} scale={1.3 * pop(t, 4.9)} />
        </At>
      </Backdrop>
    );
  },
};

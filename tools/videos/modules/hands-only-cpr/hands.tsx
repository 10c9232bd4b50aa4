import { daughter, father } from '../../figure';
import { Badge, Rings } from '../../marks';
import { ease, type Point, pop, travel } from '../../motion';
import { LargeHand } from '../../props';
import type { Scene } from '../../scene';
import { ChestCloseUp, pushPoint } from '../../sets';
import { Ribs } from './Ribs';

const WRIST_TO_HEEL = 9;
const wrist: Point = { x: pushPoint.x - WRIST_TO_HEEL, y: pushPoint.y };

export const hands: Scene = {
  id: 'hands',
  seconds: 11,
  still: 10,
  captions: [
    {
      en: 'Heel of one hand on the centre of the chest',
      hi: 'हथेली का निचला हिस्सा छाती के बीच में रखें',
    },
    { from: 6, en: 'Other hand on top. Lock your fingers', hi: 'दूसरा हाथ ऊपर रखें, उँगलियाँ फँसा लें' },
  ],
  draw(t) {
    const lower = travel(
      t,
      { x: -620, y: -150 },
      [1.2, { x: -270, y: -150 }, 1],
      [3.8, wrist, 1.3],
    );
    const upper = travel(t, { x: -620, y: 80 }, [6, { x: wrist.x, y: wrist.y + 4 }, 1.4]);
    return (
      <ChestCloseUp person={father}>
        <Ribs {...pushPoint} opacity={0.55 * ease(t, 0.2)} />
        <Rings t={Math.min(t, 5.2)} {...pushPoint} scale={1.9 * pop(t, 0.8)} />
        <LargeHand person={daughter} {...lower} rotate={10} scale={0.6} />
        <Rings t={t} x={lower.x + WRIST_TO_HEEL} y={lower.y} scale={1.2 * pop(t, 2.3, 5.8)} />
        <LargeHand
          person={daughter}
          {...upper}
          rotate={-12}
          scale={0.6}
          curl={0.8 * ease(t, 7.8)}
        />
        <Badge kind="tick" x={170} y={-200} scale={1.3 * pop(t, 8.8)} />
      </ChestCloseUp>
    );
  },
};

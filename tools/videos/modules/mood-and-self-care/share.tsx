import { At, palette } from '../../drawing';
import {
  act,
  blend,
  type Body,
  daughter,
  Figures,
  type Gesture,
  happy,
  mother,
  onTrunk,
  place,
  son,
  standing,
  stroll,
  worried,
} from '../../figure';
import { ease, mix, project, sin, steady, travel } from '../../motion';
import { Clock, Pot, Tablet } from '../../props';
import type { Scene } from '../../scene';
import { Room } from '../../sets';

const carrying: Gesture = { leftHand: [40, 96, -43], rightHand: [40, 96, 43] };
const APPROACH = 150;
const BOX = 62;

/** Two of the three jobs, and who comes from which side to take each. */
const handovers = [
  { person: son, side: 1, start: 4, level: 2, job: <Clock minutes={10} scale={0.5} /> },
  { person: mother, side: -1, start: 5.4, level: 1, job: <Pot y={17} scale={0.55} /> },
];

export const share: Scene = {
  id: 'share',
  seconds: 10,
  still: 9,
  captions: [{ en: 'Share the work with the family', hi: 'काम घरवालों में बाँटें' }],
  draw(t) {
    const burden = 1 - (ease(t, 4) + ease(t, 5.4)) / 2;
    const wobble = 4 * sin(t * 170) * burden;
    const strained: Gesture = { ...worried, hips: [0, -146, 0], sway: 12 + wobble };
    const carer = place(daughter, blend({ ...standing, ...carrying, ...happy }, strained, burden), {
      facing: 90,
    });
    const inArms = (body: Body) => project(onTrunk(body, [46, 78, 0]));
    const pile = inArms(carer);

    const helpers = handovers.map(({ person, side, start, level, job }) => {
      const walked = APPROACH * steady(t, start - 2.3, 1.9);
      const pose = act(t, stroll(walked, APPROACH), [start - 0.4, { ...carrying, ...happy }]);
      const body = place(person, pose, {
        x: side * (300 - walked),
        facing: 90 + side * mix(80, 12, ease(t, start + 0.6)),
      });
      const stacked = { x: pile.x + level * (30 + wobble), y: pile.y - level * BOX };
      return { body, job, at: travel(t, stacked, [start, inArms(body), 1.1]) };
    });
    return (
      <Room zoom={1.05}>
        <Figures of={[carer, ...helpers.map(({ body }) => body)]} childDepth={26}>
          {[{ at: pile, job: <Tablet scale={1.6} colour={palette.coral} /> }, ...helpers].map(
            ({ at, job }, index) => (
              <At key={index} {...at}>
                <rect
                  x={-36}
                  y={-BOX / 2}
                  width={72}
                  height={BOX}
                  rx={8}
                  fill={palette.cream}
                  stroke={palette.chai}
                  strokeWidth={4}
                />
                {job}
              </At>
            ),
          )}
        </Figures>
      </Room>
    );
  },
};

import {
  act,
  father,
  Figures,
  type Gesture,
  happy,
  place,
  son,
  standing,
  stroll,
} from '../../figure';
import { Badge } from '../../marks';
import { add, during, ease, mix, pop, project, steady, type Vec } from '../../motion';
import { Bucket, Window } from '../../props';
import type { Scene } from '../../scene';
import { Room } from '../../sets';

const handle: Vec = [-10, -92, 40];
const stooping: Gesture = { hips: [-22, -142, 0], lean: 44, nod: -10 };
const APPROACH = 200;
const CARRY = 190;

export const noLifting: Scene = {
  id: 'no-lifting',
  seconds: 10,
  still: 2.6,
  captions: [{ en: 'Leave buckets and heavy bags to others', hi: 'बाल्टी और भारी थैले कोई और उठाए' }],
  draw(t) {
    const patient = place(
      father,
      act(t, standing, [0.4, stooping, 1.2], [2.8, standing, 1], [6, happy]),
      {
        x: -120,
        facing: 16,
        right: { to: add(handle, [-22, -22, 0]), by: during(t, 0.5, 2.8, 1) },
      },
    );
    const [near, away] = [APPROACH * steady(t, 1.6, 2.2), CARRY * steady(t, 6.8, 2.2)];
    const lifted = t > 5;
    const pose =
      away > 0
        ? stroll(away, CARRY)
        : act(
            t,
            stroll(near, APPROACH),
            [4, { hips: [-26, -112, 0], lean: 36, nod: -14 }, 0.9],
            [5.1, standing, 1],
          );
    const helper = place(
      son,
      { ...pose, leftHand: [14, 108, -54] },
      {
        x: 256 - near + away,
        facing: mix(172, 20, ease(t, 6.1, 0.7)),
        left: {
          to: add(handle, [0, -6, 0]),
          by: during(t, 4, 5.1, 0.9),
          angle: 90,
          holding: lifted && <Bucket y={-3} />,
        },
      },
    );
    return (
      <Room>
        <Window x={-270} y={-230} />
        {!lifted && <Bucket {...project(handle)} />}
        <Figures of={[patient, helper]} />
        <Badge kind="cross" x={42} y={-122} scale={1.2 * pop(t, 1.5, 3.2)} />
        <Badge kind="tick" x={50} y={-220} scale={1.3 * pop(t, 8.4)} />
      </Room>
    );
  },
};

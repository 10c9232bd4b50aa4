import { At, palette } from '../../drawing';
import {
  act,
  father,
  Figures,
  type Gesture,
  handToBrow,
  place,
  standing,
  worried,
} from '../../figure';
import { Badge, Sparkle } from '../../marks';
import { cos, during, pop, project, sin } from '../../motion';
import { Dhurrie, Plant, Window } from '../../props';
import type { Scene } from '../../scene';
import { Room } from '../../sets';

const crouching: Gesture = { hips: [-34, -70, 0], lean: 42, leftHand: [56, 90, -44] };
const onTheFloor: Gesture = {
  hips: [-84, -24, 0],
  lean: 8,
  leftFoot: [24, -9, -17],
  rightFoot: [34, -9, 17],
  leftHand: [54, 50, -24],
};

export const warning: Scene = {
  id: 'warning',
  seconds: 8,
  still: 7,
  captions: [{ en: 'Dizzy? Sit or lie down at once', hi: 'चक्कर आए तो तुरंत बैठें या लेटें' }],
  draw(t) {
    const pose = act(
      t,
      standing,
      [0.4, { ...worried, ...handToBrow, eyes: 0.5 }],
      [3.2, crouching, 1.4],
      [4.3, onTheFloor, 1.4],
    );
    const patient = place(
      father,
      { ...pose, sway: 9 * sin(t * 190) * during(t, 0.4, 3) },
      { x: 30, depth: 30, facing: 38 },
    );
    const { x, y } = project(patient.head);
    return (
      <Room>
        <Window x={-250} y={-225} />
        <Plant x={270} y={-14} />
        <Dhurrie width={380} height={40} y={4} />
        <Figures of={[patient]} />
        <At x={x} y={y - 42} scale={pop(t, 0.4)}>
          <ellipse rx={44} ry={10} fill="none" stroke={palette.amber} strokeWidth={2.5} />
          {[0, 120, 240].map((lead) => (
            <Sparkle key={lead} x={44 * cos(t * 200 + lead)} y={10 * sin(t * 200 + lead)} />
          ))}
        </At>
        <Badge kind="tick" x={100} y={-150} scale={1.2 * pop(t, 5.9)} />
      </Room>
    );
  },
};

import {
  type Blocking,
  type Body,
  breastbone,
  father,
  kneeling,
  lying,
  type Person,
  place,
  type Pose,
  unconscious,
} from '../../figure';
import { add, cos, mix, sin } from '../../motion';

/** 5 to 6 cm, on a figure who is 170 cm tall. */
const PUSH_DEPTH = 11;

/** How far from the breastbone the rescuer's knees are. */
const KNEE_GAP = 66;

/** The patient on his back, with his breastbone at the middle of the stage. */
export function collapsed(facing = 0, pressed = 0) {
  const pose: Pose = { ...lying, ...unconscious, look: 22, chest: -PUSH_DEPTH * pressed };
  return place(father, pose, { x: 68 * cos(facing), depth: 68 * sin(facing), facing });
}

/** Kneeling beside the chest, and facing it. */
const besideChest = (facing: number): Blocking => ({
  x: -KNEE_GAP * cos(facing),
  depth: -KNEE_GAP * sin(facing),
  facing,
});

/** Shoulders over the hands. The push comes from the hips, so the arms stay straight. */
export const overChest = (pressed = 0): Pose => ({
  ...kneeling,
  hips: [mix(11, -2, pressed), -87, 0],
  lean: mix(36, 46.3, pressed),
  nod: -14,
  smile: -0.1,
  worry: 0.5,
});

/** One hand on the other, on the breastbone. */
export function compressing(person: Person, pose: Pose, patient: Body, facing: number, locked = 1) {
  const heel = add(breastbone(patient), [0, -7, 0]);
  return place(person, pose, {
    ...besideChest(facing),
    left: { to: heel, locked, angle: 180 },
    right: { to: add(heel, [0, -5, 2]), locked, angle: facing > 90 ? 160 : 24, grip: 'closed' },
  });
}

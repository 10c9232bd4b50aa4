import { act, type Blocking, type Person, phoneToEar, place, type Pose, talking } from '../figure';
import { cos, pop } from '../motion';
import { Phone } from '../props';

/** Someone who lifted a phone to the ear nearer the viewer, `since` seconds ago, and speaks. */
export function phoning(person: Person, pose: Pose, since: number, blocking: Blocking) {
  const side = cos(blocking.facing ?? 0) > 0 ? 'right' : 'left';
  const speaking = { ...act(since, pose, [0, phoneToEar[side]]), ...talking(since, 1.2, 3.7) };
  const holding = since > -0.3 && <Phone y={-6} scale={pop(since, -0.3)} />;
  return place(person, speaking, { ...blocking, [side]: { holding } });
}

export { facingRight, offset, turn } from './axes';
export { type Arm, type Blocking, type Body, type Leg, place, type Reach } from './body';
export { bareChested, daughter, doctor, father, mother, type Person, son } from './cast';
export { Figures } from './Figures';
export {
  calm,
  handOnChest,
  handToBrow,
  handToMouth,
  happy,
  inPain,
  phoneToEar,
  talking,
  unconscious,
  worried,
} from './gestures';
export { breastbone, onHead, onTrunk } from './landmarks';
export { seatBehind, shifted, sittingDown } from './moves';
export { Head } from './parts/Head';
export { act, blend, type Gesture, type Pose, standing } from './pose';
export { jogging, kneeling, lying, onHeels, seated, stroll, walking } from './postures';
export { SceneTime } from './scene-time';

import { type Pose, seated } from '../../figure';

export const slumped: Pose = {
  ...seated,
  lean: 18,
  nod: 12,
  eyes: 0.6,
  smile: -0.8,
  worry: 1,
  leftHand: [62, 62, -10],
  rightHand: [62, 62, 10],
};

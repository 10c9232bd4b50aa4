import { type Gesture, kneeling, lying, type Pose, worried } from '../../figure';

/** The poses on the way up from the floor. The head points the way the figure faces throughout. */
export const fallen: Pose = {
  ...lying,
  ...worried,
  lean: 90,
  twist: 180,
  look: -22,
  leftFoot: [-145, -12, 18],
  rightFoot: [-145, -12, -18],
};

export const kneesBent: Gesture = {
  leftFoot: [-96, -9, 18],
  rightFoot: [-90, -9, -18],
  rightHand: [50, 40, 0],
};

export const sideLying: Gesture = {
  twist: 90,
  look: 0,
  elbows: [0, 1, 0.2],
  hips: [0, -32, 0],
  leftFoot: [-104, -11, 6],
  rightFoot: [-96, -30, 14],
  leftHand: [64, -30, -22],
  rightHand: [52, 24, -20],
};

export const proppedUp: Gesture = {
  twist: 50,
  lean: 56,
  hips: [-14, -40, 0],
  nod: -14,
  leftFoot: [-80, -10, -16],
  rightFoot: [-76, -10, 16],
};

export const allFours: Gesture = { ...kneeling, lean: 72, nod: -42, smile: 0, worry: 0.5 };

export const atTheChair: Gesture = { lean: 34, nod: -14 };

export const footLifted: Gesture = { rightFoot: [-10, -30, 24], hips: [0, -92, 0] };

export const footFlat: Gesture = { rightFoot: [66, -9, 19], hips: [4, -87, 0] };

export const pushedUp: Gesture = {
  hips: [38, -142, 0],
  lean: 64,
  nod: -30,
  leftFoot: [70, -9, -17],
};

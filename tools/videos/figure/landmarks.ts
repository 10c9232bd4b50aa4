import { cos, type Point, project, sin, type Vec } from '../motion';
import { offset } from './axes';
import type { Arm, Body } from './body';

/** A place measured [forward, down, right] from between the shoulders. */
export const onTrunk = (body: Body, to: Vec) => offset(body.collar, body.trunk, to);

/** A place measured [forward, down, right] from the middle of the head. */
export const onHead = (body: Body, to: Vec) => offset(body.head, body.gaze, to);

/** The lower half of the breastbone. */
export const breastbone = (body: Body) => onTrunk(body, [24 + body.pose.chest, 30, 0]);

/** Where to draw something that the hand holds. */
export const inHand = ({ end, angle }: Arm): Point => {
  const { x, y } = project(end);
  return { x: x + 9 * cos(angle), y: y + 9 * sin(angle) };
};

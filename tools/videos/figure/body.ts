import type { ReactNode } from 'react';
import {
  add,
  bearing,
  between,
  clamp,
  cross,
  project,
  shortestTurn,
  subtract,
  times,
  unit,
  type Vec,
} from '../motion';
import { type Axes, facingRight, offset, turn } from './axes';
import type { Person } from './cast';
import { type Limb, solveLimb } from './limb';
import type { Pose } from './pose';

const SPINE = 96;
const ARM = [54, 57] as const;
const LEG = [74, 72] as const;
const FOOT = 22;
const SOLE = 8;

/** Sends a hand to a place on the stage, whatever the pose says. */
export interface Reach {
  to?: Vec;
  /** How much of the way there it is, from 0 to 1. */
  by?: number;
  /** Where the fingers point in the picture. Without it they follow the forearm. */
  angle?: number;
  grip?: 'open' | 'closed' | 'pointing';
  /** 1 locks the elbow straight. */
  locked?: number;
  /** A prop, drawn around the fingers. */
  holding?: ReactNode;
}

export interface Blocking {
  x?: number;
  depth?: number;
  /** 0 faces right, 90 the viewer and 180 left. */
  facing?: number;
  left?: Reach;
  right?: Reach;
}

export type Arm = Limb & Required<Pick<Reach, 'angle' | 'grip'>> & Pick<Reach, 'holding'>;
export type Leg = Limb & { toe: Vec };

export interface Body {
  person: Person;
  pose: Pose;
  hips: Vec;
  /** Between the shoulders. */
  collar: Vec;
  trunk: Axes;
  head: Vec;
  gaze: Axes;
  leftArm: Arm;
  rightArm: Arm;
  leftLeg: Leg;
  rightLeg: Leg;
}

function solveArm(shoulder: Vec, posed: Vec, pole: Vec, reach: Reach = {}): Arm {
  const { to = posed, by = 1, locked = 0, holding, grip = holding ? 'closed' : 'open' } = reach;
  const bent = solveLimb(shoulder, between(posed, to, by), ARM, pole);
  const limb = { ...bent, joint: between(bent.joint, between(shoulder, bent.end, 0.5), locked) };
  const forearm = bearing(project(subtract(limb.end, limb.joint)));
  const wrist = shortestTurn((reach.angle ?? forearm) - forearm);
  return { ...limb, grip, holding, angle: forearm + wrist * by };
}

/** The foot hangs nearly square to the shin, unless the floor is in its way. */
function solveLeg(hip: Vec, ankle: Vec, right: Vec): Leg {
  const frontOf = (bone: Vec) => cross(unit(bone), right);
  const limb = solveLimb(hip, ankle, LEG, frontOf(subtract(ankle, hip)));
  const shin = unit(subtract(limb.end, limb.joint));
  const [x, y, z] = unit(add(frontOf(shin), times(shin, 0.3)));
  const drop = Math.min(y, clamp((-SOLE - limb.end[1]) / FOOT));
  const level = times(unit([x, 0, z]), Math.sqrt(1 - drop ** 2));
  return { ...limb, toe: add(limb.end, times(add(level, [0, drop, 0]), FOOT)) };
}

/** Puts a person on the stage in a pose, and works out where every joint is. */
export function place(person: Person, pose: Pose, blocking: Blocking = {}): Body {
  const { x = 0, depth = 0, facing = 0 } = blocking;
  const ground = turn(facingRight, 'forward', 'right', facing);
  const tilted = turn(turn(ground, 'up', 'right', pose.sway), 'up', 'forward', pose.lean);
  const trunk = turn(tilted, 'forward', 'right', pose.twist);
  const gaze = turn(turn(trunk, 'forward', 'right', pose.look), 'up', 'forward', pose.nod);
  const fromFloor = (to: Vec) => offset([x, 0, depth], ground, to);
  const hips = fromFloor(pose.hips);
  const collar = offset(hips, trunk, [0, -SPINE, 0]);
  const shoulder = person.build === 'broad' ? 30 : 26;
  const [back, down, out] = pose.elbows;

  const arm = (side: number, hand: Vec, reach?: Reach) =>
    solveArm(
      offset(collar, trunk, [0, 3, side * shoulder]),
      offset(collar, trunk, hand),
      offset([0, 0, 0], trunk, [back, down, side * out]),
      reach,
    );
  const leg = (side: number, foot: Vec) =>
    solveLeg(offset(hips, trunk, [0, 0, side * 15]), fromFloor(foot), trunk.right);

  return {
    person,
    pose,
    hips,
    collar,
    trunk,
    gaze,
    head: offset(offset(collar, trunk, [1, -20, 0]), gaze, [3, -26, 0]),
    leftArm: arm(-1, pose.leftHand, blocking.left),
    rightArm: arm(1, pose.rightHand, blocking.right),
    leftLeg: leg(-1, pose.leftFoot),
    rightLeg: leg(1, pose.rightFoot),
  };
}

import type { ReactNode } from 'react';
import { between, type Vec } from '../motion';
import type { Body } from './body';
import { Forearm } from './parts/Forearm';
import { Head } from './parts/Head';
import { Legs } from './parts/Legs';
import { Plait } from './parts/Plait';
import { Shadow } from './parts/Shadow';
import { Trunk } from './parts/Trunk';
import { UpperArm } from './parts/UpperArm';

type Layer = readonly [depth: number, drawing: ReactNode];

/** An arm level with the trunk is drawn over it. */
const ARM_LEAD = 9;
const UNDERNEATH = -1000;

/** A trunk is layered by its hips, but it is the shoulders that an arm is before or behind. */
function depthOf({ hips, collar }: Body, [, , z]: Vec) {
  const depth = z + ARM_LEAD;
  return depth > collar[2] ? Math.max(depth, hips[2] + 1) : Math.min(depth, hips[2] - 1);
}

function layersOf(body: Body): Layer[] {
  const { person } = body;
  const trunk = (
    <>
      {person.hairstyle === 'plait' && <Plait body={body} />}
      <Legs body={body} />
      <Trunk body={body} />
      <Head body={body} />
    </>
  );
  const arms = [body.leftArm, body.rightArm].flatMap((arm): Layer[] => {
    const upper = depthOf(body, between(arm.root, arm.joint, 0.3));
    const lower = Math.max(upper, depthOf(body, arm.end));
    return [
      [upper, <UpperArm key="upper" arm={arm} person={person} />],
      [lower, <Forearm key="lower" arm={arm} person={person} />],
    ];
  });
  return [[UNDERNEATH, <Shadow key="shadow" body={body} />], [body.hips[2], trunk], ...arms];
}

interface Props {
  of: Body[];
  /** Props that go among the limbs, such as a pillow between chest and arms. */
  children?: ReactNode;
  childDepth?: number;
}

/** Draws people from back to front, limb by limb, so that one can reach over or around another. */
export function Figures({ of: bodies, children, childDepth = 0 }: Props) {
  const layers: Layer[] = [...bodies.flatMap(layersOf), [childDepth, children]];
  return layers.sort(([a], [b]) => a - b).map(([, drawing], index) => <g key={index}>{drawing}</g>);
}

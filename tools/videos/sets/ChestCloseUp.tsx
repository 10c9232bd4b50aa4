import type { ReactNode } from 'react';
import { At } from '../drawing';
import {
  Figures,
  type Gesture,
  type Person,
  place,
  type Pose,
  standing,
  unconscious,
} from '../figure';
import type { Point } from '../motion';
import { Backdrop } from './Backdrop';

const armsOut: Pose = { ...standing, leftHand: [0, 106, -72], rightHand: [0, 106, 72] };

/** The lower half of the breastbone, in this view. */
export const pushPoint: Point = { x: 0, y: -72 };

interface Props {
  person: Person;
  face?: Gesture;
  children: ReactNode;
}

/** The head and chest from straight in front, as a rescuer looks down on them. */
export function ChestCloseUp({ person, face = unconscious, children }: Props) {
  return (
    <Backdrop>
      <At y={510} scale={2.62}>
        <Figures of={[place(person, { ...armsOut, ...face }, { facing: 90 })]} />
      </At>
      {children}
    </Backdrop>
  );
}

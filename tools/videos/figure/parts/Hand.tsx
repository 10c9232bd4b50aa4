import { At, Stroke } from '../../drawing';
import { cos, project } from '../../motion';
import type { Arm } from '../body';
import type { Person } from '../cast';

const fingers = {
  open: 'M2 -5L15 -6M3 -1.7L17.5 -2M3 1.7L16.5 2.2M2 5L13.5 6.2M-2 -5L5 -12',
  closed: 'M2 -5H9M3 -1.7H10.5M3 1.7H10M2 5H8.5M-2 -5L6 -9',
  pointing: 'M2 -5L21 -5M3 -1.7H10M3 1.7H9.5M2 5H8M-2 -5L4 -9.5',
};

export function Hand({ arm, person }: { arm: Arm; person: Person }) {
  // Mirrored when it points left, so that the thumb stays on top.
  const flip = cos(arm.angle) < -0.3;
  return (
    <At {...project(arm.end)} rotate={flip ? arm.angle + 180 : arm.angle} flip={flip}>
      <Stroke d={fingers[arm.grip]} colour={person.skinShade} width={5.6} />
      <Stroke d={fingers[arm.grip]} colour={person.skin} width={3.8} />
      <circle r={8} fill={person.skin} />
    </At>
  );
}

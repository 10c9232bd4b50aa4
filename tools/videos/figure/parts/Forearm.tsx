import { along, arc, At, palette, Stroke, wrap } from '../../drawing';
import { between, project } from '../../motion';
import type { Arm } from '../body';
import type { Person } from '../cast';
import { inHand } from '../landmarks';
import { Hand } from './Hand';

export function Forearm({ arm, person }: { arm: Arm; person: Person }) {
  const { skin, skinShade, sleeve, sleeveLength, bindi } = person;
  const part = (from: number, to: number) =>
    along(between(arm.joint, arm.end, from), between(arm.joint, arm.end, to));
  return (
    <>
      <Stroke d={part(0.45, 1)} colour={skinShade} width={15.5} />
      <path
        d={wrap([...arc(9, 0, 360, project(arm.joint)), ...arc(6.5, 0, 360, project(arm.end))])}
        fill={skin}
      />
      {sleeveLength > 1 && (
        <>
          <Stroke d={part(0, 0)} colour={sleeve} width={22} />
          <Stroke d={part(0, sleeveLength - 1)} colour={sleeve} width={21} square />
        </>
      )}
      {bindi && <Stroke d={part(0.7, 0.76)} colour={palette.marigold} width={17} square />}
      <At {...inHand(arm)}>{arm.holding}</At>
      <Hand arm={arm} person={person} />
    </>
  );
}

import { along, Stroke } from '../../drawing';
import { between, clamp } from '../../motion';
import type { Arm } from '../body';
import type { Person } from '../cast';

export function UpperArm({ arm: { root, joint }, person }: { arm: Arm; person: Person }) {
  const { skin, sleeve, sleeveLength } = person;
  return (
    <>
      <Stroke d={along(root, joint)} colour={skin} width={18} />
      <Stroke
        d={along(root, between(root, joint, clamp(sleeveLength)))}
        colour={sleeve}
        width={22}
        square={sleeveLength < 1}
      />
      <Stroke d={along(root, root)} colour={sleeve} width={22} />
    </>
  );
}

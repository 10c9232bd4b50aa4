import { along, arc, Stroke, wrap } from '../../drawing';
import { between, dot, project, subtract, towardsCamera } from '../../motion';
import type { Body } from '../body';
import { drape, SEAM } from '../tailoring';

export function Legs({ body }: { body: Body }) {
  const { skin, bottom, shoes = skin, outfit, trim } = body.person;
  const farFirst = [body.leftLeg, body.rightLeg].sort((a, b) =>
    dot(subtract(a.joint, b.joint), towardsCamera),
  );
  return (
    <>
      {farFirst.map(({ root, joint, end, toe }, index) => (
        <g key={index}>
          <Stroke d={along(joint, end)} colour={skin} width={15} />
          <Stroke d={along(end, toe)} colour={shoes} width={16} />
          <Stroke d={along(root, joint)} colour={bottom} width={29} />
          <path
            d={wrap([
              ...arc(14.5, 0, 360, project(joint)),
              ...arc(11, 0, 360, project(between(joint, end, 0.76))),
            ])}
            fill={bottom}
          />
        </g>
      ))}
      {outfit === 'sari' && (
        <>
          <Stroke d={drape(body, 0.7, 0.84)} colour={trim} fill={trim} width={2 * SEAM} />
          <Stroke d={drape(body, 0, 0.72)} colour={bottom} fill={bottom} width={2 * SEAM} />
        </>
      )}
    </>
  );
}

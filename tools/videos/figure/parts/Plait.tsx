import { spread } from '../../drawing';
import { between, mix, project } from '../../motion';
import type { Body } from '../body';
import { onHead, onTrunk } from '../landmarks';

export function Plait({ body }: { body: Body }) {
  const nape = onHead(body, [-23, 14, 0]);
  const tip = onTrunk(body, [-28, 52, 0]);
  return spread(0, 1, 9).map((share) => {
    const { x, y } = project(between(nape, tip, share));
    return <circle key={share} cx={x} cy={y} r={mix(9.5, 6, share)} fill={body.person.hair} />;
  });
}

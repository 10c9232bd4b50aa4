import { along, Stroke } from '../../drawing';
import type { Body } from '../body';
import { onHead, onTrunk } from '../landmarks';
import { bodice, SEAM, tails } from '../tailoring';
import { Trim } from './Trim';

/** How much of the thighs each outfit's top covers. */
const lengths = { kurta: 0.62, kameez: 0.78, coat: 0.7, shirt: 0, sari: 1, bare: 0 };

export function Trunk({ body }: { body: Body }) {
  const { top, bottom, outfit, skinShade } = body.person;
  const lower = outfit === 'sari' ? bottom : top;
  return (
    <>
      <Stroke d={bodice(body)} colour={top} fill={top} width={2 * SEAM} />
      <Stroke d={tails(body, lengths[outfit])} colour={lower} fill={lower} width={2 * SEAM} />
      <Stroke
        d={along(onTrunk(body, [3, -13, 0]), onHead(body, [-3, 14, 0]))}
        colour={skinShade}
        width={19}
      />
      <Trim body={body} />
    </>
  );
}

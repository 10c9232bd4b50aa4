import { At, palette, type Placement, Stroke } from '../../drawing';
import { mix } from '../../motion';

interface Props extends Placement {
  drink?: string;
  /** How full it is, from 0 to 1. */
  level?: number;
}

export function Glass({ drink = palette.aqua, level = 0.75, ...at }: Props) {
  const rim = mix(8, 11.5, level);
  return (
    <At {...at}>
      <Stroke d="M-13 -18H13L9 18H-9Z" colour={palette.steel} fill={palette.white} width={2} />
      <path d={`M${-rim} ${17 - 34 * level}H${rim}L8 17H-8Z`} fill={drink} />
    </At>
  );
}

import { At, type Placement } from './At';
import { palette } from './palette';

interface Props extends Placement {
  value: number | string;
  size: number;
  colour?: string;
}

/** A centred number. Pictures serve both languages, so they hold no words. */
export function Digits({ value, size, colour = palette.ink, ...at }: Props) {
  return (
    <At {...at}>
      <text
        y={size * 0.36}
        fontFamily="Manrope"
        fontWeight={800}
        fontSize={size}
        textAnchor="middle"
        fill={colour}
      >
        {value}
      </text>
    </At>
  );
}

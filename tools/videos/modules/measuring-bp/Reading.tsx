import { At, Digits, palette, type Placement } from '../../drawing';

/** A reading, noted down. */
export function Reading({ value, colour, ...at }: Placement & { value: string; colour: string }) {
  return (
    <At {...at}>
      <rect
        x={-64}
        y={-23}
        width={128}
        height={46}
        rx={23}
        fill={palette.white}
        stroke={colour}
        strokeWidth={3}
      />
      <Digits size={26} value={value} colour={colour} />
    </At>
  );
}

import { arc, At, palette, type Placement, Stroke, through } from '../drawing';

/** Sound or breath, spreading to the right. */
export function Waves({
  t,
  colour = palette.teal,
  ...at
}: Placement & { t: number; colour?: string }) {
  const lit = Math.floor(t * 4) % 3;
  return (
    <At {...at}>
      {[12, 22, 32].map((radius, index) => (
        <At key={radius} opacity={index === lit ? 1 : 0.45}>
          <Stroke d={through(...arc(radius, 55, 125))} colour={colour} width={4} />
        </At>
      ))}
    </At>
  );
}

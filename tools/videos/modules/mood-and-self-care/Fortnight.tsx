import { At, Digits, palette, type Placement, Stroke } from '../../drawing';
import { ease } from '../../motion';
import { Cloud } from '../../props';

/** A calendar of two weeks, on which so many `days` have clouded over. */
export function Fortnight({ days, ...at }: Placement & { days: number }) {
  return (
    <At {...at}>
      <rect
        x={-140}
        y={-84}
        width={280}
        height={156}
        rx={16}
        fill={palette.white}
        stroke={palette.teal}
        strokeWidth={5}
      />
      <rect x={-140} y={-84} width={280} height={54} rx={16} fill={palette.teal} />
      <Stroke d="M-90 -94V-74M90 -94V-74" colour={palette.slate} width={9} />
      <Digits y={-57} size={38} value={Math.max(1, Math.ceil(days))} colour={palette.white} />
      {Array.from({ length: 14 }, (_, day) => (
        <At key={day} x={(day % 7) * 37 - 111} y={day < 7 ? 0 : 42}>
          <circle r={4} fill={palette.silver} />
          <Cloud colour={palette.slate} scale={0.33 * ease(days, day, 1)} />
        </At>
      ))}
    </At>
  );
}

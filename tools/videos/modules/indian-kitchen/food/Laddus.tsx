import { At, palette, type Placement, Stroke } from '../../../drawing';

const pile = [
  [-44, -30],
  [0, -30],
  [44, -30],
  [-22, -66],
  [22, -66],
  [0, -102],
] as const;

export function Laddus(at: Placement) {
  return (
    <At {...at}>
      {pile.map(([x, y], index) => (
        <At key={index} x={x} y={y} rotate={index * 50}>
          <circle r={22} fill={palette.marigold} stroke={palette.amber} strokeWidth={2} />
          <Stroke
            d="M-10 -6h0M4 -12h0M11 3h0M-3 3h0M-8 12h0M5 13h0"
            colour={palette.amber}
            width={4}
          />
        </At>
      ))}
      <Stroke d="M-78 -11H78L62 -2H-62Z" colour={palette.silver} fill={palette.silver} width={6} />
    </At>
  );
}

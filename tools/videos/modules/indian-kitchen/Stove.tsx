import { At, palette, type Placement, spread, Stroke } from '../../drawing';
import { Drop } from '../../marks';
import { swing } from '../../motion';
import { Sabzi } from './food/Sabzi';

/** A kadhai of vegetables on a lit gas ring. */
export function Stove({ t, ...at }: Placement & { t: number }) {
  return (
    <At {...at}>
      <rect x={-104} y={-30} width={208} height={32} rx={9} fill={palette.silver} />
      <Stroke d="M-60 -14h0M60 -14h0" colour={palette.ink} width={16} />
      {spread(-36, 36, 5).map((x) => (
        <Drop key={x} x={x} y={-41} scale={0.95 + 0.25 * swing(t + x, 0.7)} />
      ))}
      <Sabzi x={-26} y={-104} scale={0.75} />
      <Sabzi x={28} y={-102} scale={0.75} rotate={80} />
      <Stroke
        d="M-90 -112Q-120 -140 -112 -108L-86 -98M90 -112Q120 -140 112 -108L86 -98"
        colour={palette.ink}
        width={6}
      />
      <Stroke
        d="M-92 -114H92Q78 -54 0 -54T-92 -114"
        colour={palette.ink}
        fill={palette.ink}
        width={6}
      />
    </At>
  );
}

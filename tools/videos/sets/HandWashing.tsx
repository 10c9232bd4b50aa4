import { At, palette, spread, Stroke } from '../drawing';
import type { Person } from '../figure';
import { cos, pop, sin, swing } from '../motion';
import { LargeHand } from '../props';
import { Backdrop } from './Backdrop';

/** Two soapy hands rubbing under a running tap. */
export function HandWashing({ t, person }: { t: number; person: Person }) {
  const rub = 26 * swing(t, 0.7);
  return (
    <Backdrop>
      <Stroke d="M0 -262V60" colour={palette.aqua} width={20} />
      <At y={(t * 220) % 70}>
        <Stroke d="M-2 -270V60" colour={palette.white} width={4} dash="20 50" />
      </At>
      <Stroke d="M130 -300H30Q0 -300 0 -266" colour={palette.steel} width={30} square />
      <Stroke d="M60 -310V-334M40 -336H80M132 -324V-276" colour={palette.slate} width={12} />
      <LargeHand person={person} x={70 - rub} y={-70} rotate={32} flip scale={0.95} palmUp />
      <LargeHand person={person} x={-44 - rub} y={-76 + rub / 2} rotate={-32} scale={0.95} />
      {spread(0, 320, 9).map((angle, index) => (
        <circle
          key={angle}
          cx={(30 + index * 7) * cos(angle * 2)}
          cy={-120 + 55 * sin(angle * 2)}
          r={(7 + (index % 3) * 4) * pop(t, index * 0.15)}
          fill={palette.white}
          stroke={palette.aqua}
          strokeWidth={2}
        />
      ))}
    </Backdrop>
  );
}

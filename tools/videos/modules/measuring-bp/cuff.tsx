import { At, palette } from '../../drawing';
import { daughter, father, Figures, place } from '../../figure';
import { Arrow, Badge } from '../../marks';
import { during, ease, mix, pop, project } from '../../motion';
import { Cuff, cuffPlace, LargeHand } from '../../props';
import type { Scene } from '../../scene';
import { Backdrop } from '../../sets';
import { armOnTable, bareArmed, BpCorner, seat, seatedWell } from './BpCorner';

export const cuff: Scene = {
  id: 'cuff',
  seconds: 10,
  still: 9,
  captions: [
    { en: 'Put the cuff on bare skin', hi: 'कफ़ खुली बाँह पर लगाएँ, कपड़े पर नहीं' },
    { from: 5, en: 'Fasten it snugly, just above the elbow', hi: 'कोहनी से ज़रा ऊपर बाँधें, ढीला न रहे' },
  ],
  draw(t) {
    const sleeveLength = mix(0.95, bareArmed.sleeveLength, ease(t, 0.6, 1.2));
    const patient = place(
      { ...father, sleeveLength },
      { ...seatedWell, nod: 8 },
      { ...seat, right: armOnTable() },
    );
    const slid = ease(t, 2.4, 2.6);
    const elbow = project(patient.rightArm.joint);
    const { x, y } = project(cuffPlace(patient.rightArm, slid));
    const handAway = 34 + 8 * during(t, 5, 5.5, 0.5) + 220 * ease(t, 6.3, 1.2);
    return (
      <Backdrop>
        <At x={10} y={290} scale={2.45}>
          <BpCorner x={100} scale={0.7} />
          <Figures of={[patient]} />
          <Cuff
            arm={patient.rightArm}
            monitor={{ x: 68, y: -156 }}
            slid={slid}
            slack={1 - ease(t, 5.4)}
          />
          <LargeHand
            person={daughter}
            x={x + handAway}
            y={y - 0.7 * handAway}
            rotate={-32}
            flip
            scale={0.27}
          />
          <Arrow
            x={elbow.x - 3}
            y={elbow.y + 12}
            rotate={-70}
            colour={palette.marigold}
            scale={0.5 * pop(t, 7)}
          />
          <Badge kind="tick" x={-8} y={-186} scale={0.5 * pop(t, 7.6)} />
        </At>
      </Backdrop>
    );
  },
};

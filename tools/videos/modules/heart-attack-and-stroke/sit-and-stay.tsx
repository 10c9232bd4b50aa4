import {
  act,
  daughter,
  father,
  Figures,
  handOnChest,
  inPain,
  place,
  seatBehind,
  sittingDown,
  standing,
  talking,
  worried,
} from '../../figure';
import { add, ease } from '../../motion';
import { Chair, Clock, Plant, Window } from '../../props';
import type { Scene } from '../../scene';
import { Room } from '../../sets';

const standingAt = { x: 76, depth: 50, facing: 52 };

export const sitAndStay: Scene = {
  id: 'sit-and-stay',
  seconds: 8,
  still: 7,
  captions: [{ en: 'Sit them down. Stay with them', hi: 'उन्हें बैठा दें और पास ही रहें' }],
  draw(t) {
    const pose = act(t, { ...sittingDown(t - 1.4, 2.2), ...handOnChest, ...inPain }, [
      4.6,
      { eyes: 1, mouth: 0, smile: -0.4 },
    ]);
    const patient = place(father, pose, standingAt);
    const bending = act(t, { ...standing, ...worried }, [
      1.4,
      { lean: 12, nod: 10, leftFoot: [24, -9, -17] },
      2.2,
    ]);
    const carer = place(
      daughter,
      { ...bending, ...talking(t, 4.2, 6.4) },
      {
        x: -76,
        depth: -10,
        facing: 24,
        right: { to: add(patient.rightArm.root, [-12, -4, 14]), by: ease(t, 1.2, 1) },
      },
    );
    return (
      <Room zoom={1.06}>
        <Window x={-235} y={-215} />
        <Clock x={215} y={-250} minutes={10 + t / 2} />
        <Plant x={250} y={-14} />
        <Chair {...seatBehind(standingAt)} />
        <Figures of={[patient, carer]} />
      </Room>
    );
  },
};

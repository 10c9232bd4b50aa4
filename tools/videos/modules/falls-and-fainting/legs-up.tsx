import { At, palette } from '../../drawing';
import {
  act,
  daughter,
  father,
  Figures,
  type Gesture,
  kneeling,
  type Leg,
  lying,
  place,
  type Reach,
  unconscious,
  worried,
} from '../../figure';
import { Waves } from '../../marks';
import { add, ease, mix, swing } from '../../motion';
import { Dhurrie, Table } from '../../props';
import type { Scene } from '../../scene';
import { AmbulanceOnCall, Room } from '../../sets';

const legsAt = (forward: number, height: number): Gesture => ({
  leftFoot: [forward, -height, -14],
  rightFoot: [forward, -height, 14],
});

export const legsUp: Scene = {
  id: 'legs-up',
  seconds: 10,
  still: 8.2,
  captions: [
    {
      en: 'Fainted but breathing normally? Raise their legs',
      hi: 'बेहोश हैं, पर साँस ठीक चल रही है? पैर ऊपर उठाएँ',
    },
    { from: 5.8, en: 'Call the ambulance for any faint', hi: 'बेहोशी में हमेशा एम्बुलेंस बुलाएँ' },
  ],
  draw(t) {
    const pose = act(
      t,
      { ...lying, ...unconscious, look: 22, chest: 4 * swing(t, 2.5) },
      [1.6, legsAt(126, 94), 1.6],
      [4.4, legsAt(137, 76)],
    );
    const patient = place(father, pose, { x: -40 });
    const lifting = act(
      t,
      { ...kneeling, ...worried, lean: 20 },
      [0.4, { lean: 62, nod: -25 }, 1],
      [1.6, { lean: 22, nod: 0 }, 1.6],
      [4.4, { lean: 30, nod: -14 }],
    );
    const hold = (leg: Leg): Reach => ({ to: add(leg.end, [-6, 6, -4]), by: ease(t, 0.4, 1) });
    const carer = place(daughter, lifting, {
      x: 178,
      depth: -44,
      facing: 152,
      left: hold(patient.rightLeg),
      right: hold(patient.leftLeg),
    });
    return (
      <Room zoom={1.28} centre={14}>
        <Dhurrie x={-40} width={400} height={42} y={2} />
        <At opacity={ease(t, 3.1, 0.4)}>
          <Table x={82} depth={mix(-110, 0, ease(t, 3.1, 1.1))} height={58} length={56} />
        </At>
        <Figures of={[patient, carer]} />
        <Waves t={t / 2} x={-168} y={-58} rotate={-80} scale={0.8} colour={palette.aqua} />
        <AmbulanceOnCall x={-60} y={-185} since={t - 6} scale={0.95} />
      </Room>
    );
  },
};

import { At, palette } from '../../drawing';
import {
  act,
  daughter,
  Figures,
  kneeling,
  onHeels,
  place,
  type Pose,
  talking,
  worried,
} from '../../figure';
import { Waves } from '../../marks';
import { add, ease, type Point, pop, spot, swing } from '../../motion';
import { Phone } from '../../props';
import type { Scene } from '../../scene';
import { AmbulanceOnCall, Room } from '../../sets';
import { collapsed } from './blocking';

const onFloor: Point = { x: -128, y: -36 };

export const call: Scene = {
  id: 'call',
  seconds: 8,
  still: 6.4,
  captions: [
    { en: 'Call the ambulance. Put the phone on speaker', hi: 'एम्बुलेंस बुलाएँ। फ़ोन स्पीकर पर रखें' },
  ],
  draw(t) {
    const phone = (
      <Phone>
        <circle r={6} fill={palette.leaf} />
      </Phone>
    );
    const dialling: Pose = {
      ...onHeels,
      ...worried,
      hips: [-20, -76, 0],
      nod: 14,
      rightHand: [50, 36, 12],
      leftHand: [54, 38, -16 - 8 * swing(Math.min(t, 2), 0.5)],
    };
    const pose = act(
      t,
      dialling,
      [2.6, { lean: 52, sway: 22, nod: -10, leftHand: kneeling.leftHand }, 1.2],
      [4, { ...kneeling, ...worried, lean: 22, look: 20 }, 1],
    );
    const putDown = t > 3.9;
    const carer = place(
      daughter,
      { ...pose, ...talking(t, 5, 7.6) },
      {
        x: -5,
        depth: -70,
        facing: 115,
        left: { grip: t < 2.6 ? 'pointing' : 'open' },
        right: {
          to: add(spot(onFloor, -45), [4, -8, 0]),
          by: ease(t, 2.6, 1.2) - ease(t, 4, 1),
          holding: !putDown && phone,
        },
      },
    );
    return (
      <Room zoom={1.34} centre={30}>
        {putDown && <At {...onFloor}>{phone}</At>}
        <Figures of={[collapsed(), carer]} />
        <Waves t={t} x={onFloor.x - 4} y={onFloor.y - 18} rotate={-105} scale={pop(t, 4.3)} />
        <AmbulanceOnCall x={150} y={-175} since={t - 1.4} scale={1} />
      </Room>
    );
  },
};

import {
  act,
  daughter,
  father,
  Figures,
  kneeling,
  lying,
  onHead,
  onTrunk,
  place,
  talking,
  worried,
} from '../../figure';
import { Badge, Rings } from '../../marks';
import { ease, pop, project } from '../../motion';
import { Plant } from '../../props';
import type { Scene } from '../../scene';
import { Room } from '../../sets';

export const checkInjury: Scene = {
  id: 'check-injury',
  seconds: 10,
  still: 8,
  captions: [
    { en: 'After a fall, check before you move them', hi: 'गिरने पर उठाने से पहले चोट देखें' },
    {
      from: 4.6,
      en: 'Head, neck, back or hip hurt? Do not lift. Call for help',
      hi: 'सिर, गर्दन, पीठ या कूल्हे में चोट? उठाएँ नहीं, मदद बुलाएँ',
    },
  ],
  draw(t) {
    const patient = place(
      father,
      { ...lying, ...worried, look: 22, leftFoot: [100, -9, -18], ...talking(t, 3, 4.4) },
      { x: 10 },
    );
    const spots = [
      onHead(patient, [0, -24, 0]),
      onTrunk(patient, [-6, -14, 12]),
      onTrunk(patient, [0, 96, 20]),
    ];
    const pose = act(
      t,
      { ...kneeling, ...worried, lean: 14 },
      [0.4, { lean: 30, leftHand: [70, 56, -50] }],
      [5.6, { look: -50, nod: 6, leftHand: [56, 70, -70] }],
    );
    const carer = place(
      daughter,
      { ...pose, ...talking(t, 1, 2.8) },
      {
        x: -36,
        depth: -72,
        facing: 118,
        right: { to: onTrunk(patient, [30, 6, -26]), by: ease(t, 0.4) },
      },
    );
    return (
      <Room zoom={1.34}>
        <Plant x={220} y={-18} scale={0.85} />
        <Figures of={[patient, carer]} />
        <Badge kind="question" x={-134} y={-200} scale={pop(t, 1.2)} />
        {spots.map((sore, index) => (
          <Rings key={index} t={t} {...project(sore)} scale={0.85 * pop(t, 4.6 + index * 0.7)} />
        ))}
      </Room>
    );
  },
};

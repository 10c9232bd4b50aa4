import { palette } from '../../drawing';
import { act, daughter, Figures, kneeling, onTrunk, place, talking, worried } from '../../figure';
import { Forbidden, Guide, Waves } from '../../marks';
import { during, ease, mix, pop, swing } from '../../motion';
import { Lungs } from '../../props';
import type { Scene } from '../../scene';
import { Room } from '../../sets';
import { collapsed } from './blocking';

export const check: Scene = {
  id: 'check',
  seconds: 10,
  still: 2.3,
  captions: [
    { en: 'Tap their shoulders and shout', hi: 'कंधे थपथपाएँ और ज़ोर से पुकारें' },
    {
      from: 4.5,
      en: 'No response, and not breathing or only gasping? Act now',
      hi: 'जवाब नहीं, और साँस बंद है या अटक रही है? देर न करें',
    },
  ],
  draw(t) {
    const patient = collapsed();
    const tap = 14 * swing(t, 0.45);
    const by = during(t, 0.5, 4.2);
    const pose = act(
      t,
      { ...kneeling, ...worried },
      [0.4, { lean: 44, nod: -16, look: 20 }],
      [4.2, { lean: 34, nod: 4, look: -20, leftHand: [44, 84, -26], rightHand: [44, 84, 26] }],
    );
    const carer = place(
      daughter,
      { ...pose, ...talking(t, 1.2, 4) },
      {
        x: 5,
        depth: -66,
        facing: mix(112, 84, ease(t, 4.2)),
        right: { to: onTrunk(patient, [26 + tap, -4, -30]), by },
        left: { to: onTrunk(patient, [24 + tap, 12, 22]), by },
      },
    );
    return (
      <Room zoom={1.34} centre={30}>
        <Figures of={[patient, carer]} />
        <Waves t={t} x={-58} y={-178} rotate={140} scale={pop(t, 1.2, 4)} />
        <Guide
          from={{ x: 20, y: -52 }}
          to={{ x: 120, y: -135 }}
          drawn={ease(t, 5.2)}
          colour={palette.slate}
          width={2.5}
        />
        <Forbidden x={160} y={-170} since={t - 5.8}>
          <Lungs />
        </Forbidden>
      </Room>
    );
  },
};

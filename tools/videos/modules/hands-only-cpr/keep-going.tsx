import {
  act,
  daughter,
  Figures,
  type Gesture,
  kneeling,
  onHeels,
  place,
  son,
  worried,
} from '../../figure';
import { Timer } from '../../marks';
import { beats, compression, pop, steady } from '../../motion';
import type { Scene } from '../../scene';
import { AmbulanceOnCall, Room } from '../../sets';
import { collapsed, compressing, overChest } from './blocking';

export const keepGoing: Scene = {
  id: 'keep-going',
  seconds: beats(26),
  still: beats(22),
  beat: true,
  captions: [
    {
      en: 'Push again at once. Swap with a helper every 2 minutes',
      hi: 'तुरंत फिर दबाएँ। कोई साथ हो तो हर 2 मिनट में बारी बदलें',
    },
    { from: beats(13), en: 'Keep going until help takes over', hi: 'मदद आने तक दबाते रहें' },
  ],
  draw(t) {
    const pressed = compression(t);
    const patient = collapsed(0, pressed);
    const ready: Gesture = {
      ...kneeling,
      ...worried,
      lean: 14,
      leftHand: [50, 80, 0],
      rightHand: [52, 76, 0],
    };
    const helper = place(son, act(t, { ...onHeels, ...worried }, [3.5, ready, 1.2]), {
      x: 120,
      depth: -76,
      facing: 130,
    });
    return (
      <Room zoom={1.3} centre={20}>
        <Figures of={[patient, helper, compressing(daughter, overChest(pressed), patient, 80)]} />
        <Timer
          x={-165}
          y={-185}
          minutes={2}
          gone={steady(t, 1, 5)}
          scale={pop(t, 0.5, beats(13))}
        />
        <AmbulanceOnCall x={-165} y={-185} since={t - beats(14)} />
      </Room>
    );
  },
};

import { At } from '../../drawing';
import {
  act,
  calm,
  daughter,
  father,
  Figures,
  type Gesture,
  handOnChest,
  place,
  seatBehind,
  sittingDown,
  stroll,
  talking,
  worried,
} from '../../figure';
import { Speech } from '../../marks';
import { add, ease, mix, pop, project, steady, swing } from '../../motion';
import { Chair } from '../../props';
import type { Scene } from '../../scene';
import { Park } from '../../sets';

const WALK = 490;
const stop = { x: 70, depth: 50, facing: 112 };

export const talkTest: Scene = {
  id: 'talk-test',
  seconds: 11,
  still: 8.6,
  captions: [
    { en: 'Walk at a pace where talking is easy', hi: 'इतना ही तेज़ चलें कि आराम से बात हो सके' },
    { from: 4.4, en: 'Too breathless to talk? Stop and rest', hi: 'बोलने में साँस फूले तो रुककर आराम करें' },
  ],
  draw(t) {
    const walked = WALK * steady(t, -0.3, 5.8);
    const puffing: Gesture = {
      ...worried,
      ...handOnChest,
      mouth: swing(t, 0.7),
      chest: 4 * swing(t, 0.7),
    };
    const moving = walked < WALK ? stroll(walked, WALK) : sittingDown(t - 6.4);
    const pose = act(
      t,
      { ...moving, ...talking(t, 1.8, 3.4) },
      [3.8, puffing],
      [9.4, { ...calm, chest: 0 }],
    );
    const patient = place(father, pose, { ...stop, facing: mix(6, stop.facing, ease(t, 5.6)) });
    const carer = place(
      daughter,
      act(
        t,
        { ...stroll(walked + 65, WALK + 65), ...talking(t, 0.3, 1.7) },
        [4.6, worried],
        [7, { lean: 10, nod: 10 }],
      ),
      { x: -50, depth: 20, facing: 10 },
    );
    return (
      <Park walked={walked}>
        <At x={WALK - walked}>
          <Chair {...seatBehind(stop)} width={190} />
        </At>
        <Figures of={[patient, carer]} />
        <Speech x={-86} y={-282} flip scale={pop(t, 0.3, 2.4)} />
        <Speech x={114} y={-272} scale={pop(t, 1.8, 3.6)} />
        <Speech
          kind="broken"
          {...project(add(patient.head, [44, 8, 0]))}
          scale={pop(t, 4.2, 9.4)}
        />
      </Park>
    );
  },
};

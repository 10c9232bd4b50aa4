import { palette } from '../../drawing';
import { act, Figures, place, type Pose, seated } from '../../figure';
import { Badge, Guide, Timer } from '../../marks';
import { ease, pop, steady } from '../../motion';
import { Chair, Plant } from '../../props';
import type { Scene } from '../../scene';
import { Room } from '../../sets';
import { bareArmed, seat } from './BpCorner';

const slouched: Pose = {
  ...seated,
  hips: [10, -88, 0],
  lean: 20,
  smile: 0,
  rightFoot: [112, -52, -14],
  rightHand: [50, 46, 26],
  leftHand: [50, 46, -22],
};

export const sit: Scene = {
  id: 'sit',
  seconds: 11,
  still: 9,
  captions: [
    { en: 'Back supported, feet flat, legs uncrossed', hi: 'पीठ टिकी हो, दोनों पैर ज़मीन पर' },
    { from: 6.5, en: 'Rest quietly for five minutes', hi: 'पाँच मिनट चुपचाप आराम करने दें' },
  ],
  draw(t) {
    const upright = { ...seated, rightFoot: slouched.rightFoot };
    const pose = act(
      t,
      slouched,
      [2.2, upright, 1.2],
      [4.2, seated, 1],
      [7, { eyes: 0, smile: 0.7 }],
    );
    return (
      <Room zoom={1.28}>
        <Plant x={235} y={-14} />
        <Chair {...seat} />
        <Figures of={[place(bareArmed, pose, seat)]} />
        <Badge kind="cross" x={70} y={-190} scale={pop(t, 0.5, 2.2)} />
        <Guide
          from={{ x: -130, y: -190 }}
          to={{ x: -130, y: -76 }}
          drawn={ease(t, 3.2)}
          colour={palette.green}
        />
        <Badge kind="tick" x={-160} y={-140} scale={0.85 * pop(t, 3.6)} />
        <Guide
          from={{ x: -16, y: 12 }}
          to={{ x: 50, y: 12 }}
          drawn={ease(t, 5.1)}
          colour={palette.green}
        />
        <Badge kind="tick" x={72} y={-22} scale={0.85 * pop(t, 5.5)} />
        <Timer x={120} y={-185} minutes={5} gone={steady(t, 7, 3.5)} scale={pop(t, 6.5)} />
      </Room>
    );
  },
};

import { At, palette } from '../../drawing';
import { act, father, Figures, handToMouth, happy, place, type Pose, standing } from '../../figure';
import { during, ease, mix, pop } from '../../motion';
import { Clock, Glass, Tablet } from '../../props';
import type { Scene } from '../../scene';
import { Backdrop } from '../../sets';
import { PillBox } from './PillBox';

const holdingOut: Pose = {
  ...standing,
  rightHand: [56, 52, 34],
  leftHand: [50, 58, -36],
  elbows: [-0.3, 1, 0.4],
};

export const routine: Scene = {
  id: 'routine',
  seconds: 10,
  still: 4.9,
  captions: [{ en: 'Same medicines, same time, every day', hi: 'हर दवा, रोज़, अपने समय पर' }],
  draw(t) {
    const sipping = during(t, 6.8, 8.2);
    const pose = act(
      t,
      holdingOut,
      [3, happy],
      [5, { ...handToMouth, mouth: 0.8 }],
      [6, { rightHand: standing.rightHand, mouth: 0 }],
      [6.6, { leftHand: [44, -22, -14], nod: -10 }],
      [8.2, { leftHand: holdingOut.leftHand, nod: 0 }],
    );
    const patient = place(father, pose, {
      facing: 132,
      right: {
        holding: t < 5.8 && <Tablet y={-13} colour={palette.marigold} scale={0.7 * pop(t, 4.3)} />,
      },
      left: {
        angle: 180,
        holding: <Glass x={-4} rotate={55 * sipping} level={mix(0.75, 0.3, ease(t, 7.3))} />,
      },
    });
    const taken = (day: number, row: number) => (day + row === 0 ? ease(t, 3.9, 0.5) : 0);
    return (
      <Backdrop>
        <Clock x={-130} y={-280} scale={1.2} minutes={mix(-160, -120, ease(t, 0.5, 3.2))} />
        <PillBox
          x={-130}
          y={-105}
          scale={1.2}
          filled={(day, row) => ease(t, 0.3 + day * 0.36 + row * 0.18, 0.5) - taken(day, row)}
        />
        <At x={232} y={150} scale={1.5}>
          <Figures of={[patient]} />
        </At>
      </Backdrop>
    );
  },
};

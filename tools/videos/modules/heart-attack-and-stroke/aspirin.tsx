import { At } from '../../drawing';
import {
  act,
  daughter,
  father,
  Figures,
  handToMouth,
  place,
  seated,
  standing,
  worried,
} from '../../figure';
import { Inset } from '../../marks';
import { add, during, pop, steady, swing, type Vec } from '../../motion';
import { Chair, Tablet } from '../../props';
import type { Scene } from '../../scene';
import { Backdrop } from '../../sets';
import { Teeth } from './Teeth';

const chair = { x: -70, facing: 38 };
const handover: Vec = [8, -172, 40];

export const aspirin: Scene = {
  id: 'aspirin',
  seconds: 15,
  still: 2.5,
  captions: [
    {
      en: 'Chest pain, fully awake, no allergy and no bleeding?',
      hi: 'सीने में दर्द है, पूरा होश है, और एलर्जी या ब्लीडिंग नहीं?',
    },
    { from: 5, en: 'Then give one dose of aspirin to chew', hi: 'तो एस्पिरिन की एक खुराक चबाने को दें' },
    {
      from: 9.5,
      en: 'Not after injury or for tearing pain. On warfarin or similar? Ask first',
      hi: 'चोट या चीरने जैसे दर्द में न दें। वारफ़रिन जैसी दवा चल रही हो तो पहले पूछें',
    },
  ],
  draw(t) {
    const tablet = <Tablet y={-13} scale={0.7} />;
    const chewing = t > 6 && t < 10 ? 0.6 * swing(t, 0.5) : 0;
    const pose = act(
      t,
      { ...seated, ...worried, leftHand: [28, 28, -2] },
      [4.6, { ...handToMouth, mouth: 0.9 }],
      [5.9, { rightHand: seated.rightHand, mouth: chewing }],
    );
    const patient = place(father, pose, {
      ...chair,
      right: {
        to: add(handover, [-20, 6, 0]),
        by: during(t, 1.6, 3.6),
        holding: t > 3.2 && t < 5.7 && tablet,
      },
    });
    const carer = place(
      daughter,
      { ...standing, worry: 0.7, smile: 0, lean: 12, nod: 8 },
      {
        x: 92,
        facing: 150,
        left: {
          to: add(handover, [14, -4, 0]),
          by: during(t, 0.6, 3.6, 1),
          holding: t <= 3.2 && tablet,
        },
      },
    );
    return (
      <Backdrop>
        <At y={105} scale={1.4}>
          <Chair {...chair} />
          <Figures of={[patient, carer]} />
        </At>
        <Inset x={-262} y={-240} scale={1.15 * pop(t, 1)}>
          <Teeth open={t > 6 ? chewing / 0.6 : 1} left={1 - steady(t, 6, 3.6)} />
        </Inset>
      </Backdrop>
    );
  },
};

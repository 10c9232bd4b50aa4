import { At, palette } from '../../drawing';
import {
  act,
  breastbone,
  father,
  Figures,
  handOnChest,
  inPain,
  place,
  standing,
  worried,
} from '../../figure';
import { Bolt, Rings } from '../../marks';
import { cos, pop, project, sin, steady, swing } from '../../motion';
import { Clock, Window } from '../../props';
import type { Scene } from '../../scene';
import { Backdrop } from '../../sets';

export const chestSigns: Scene = {
  id: 'chest-signs',
  seconds: 8,
  still: 6.6,
  captions: [
    {
      en: 'Chest pressure that lasts a few minutes? Think heart attack',
      hi: 'सीने में कुछ मिनट से दबाव? हार्ट अटैक हो सकता है',
    },
  ],
  draw(t) {
    const pose = act(
      t,
      standing,
      [0.8, worried],
      [1.4, handOnChest],
      [2.2, { ...inPain, lean: 14, nod: 2, hips: [-8, -151, 0] }, 1.2],
    );
    const patient = place(
      father,
      { ...pose, chest: 2 * swing(t, 1.4) },
      { x: -16, facing: 62, right: { grip: 'closed' } },
    );
    return (
      <Backdrop>
        <Window x={-262} y={-220} scale={1.25} />
        <At y={215} scale={1.68}>
          <Figures of={[patient]} childDepth={10}>
            <Rings
              t={t}
              {...project(breastbone(patient))}
              colour={palette.coral}
              scale={1.7 * pop(t, 0.7)}
            />
          </Figures>
          {[-35, 5, 45].map((angle, index) => (
            <Bolt
              key={angle}
              x={4 + 66 * cos(angle)}
              y={-212 + 56 * sin(angle)}
              rotate={angle + 70}
              colour={palette.red}
              scale={0.8 * pop(t, 2.2 + index * 0.2)}
            />
          ))}
        </At>
        <Clock x={262} y={-230} scale={1.4} minutes={10 * steady(t, 2.5, 4)} shaded />
      </Backdrop>
    );
  },
};

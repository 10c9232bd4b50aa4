import { At, palette, Stroke } from '../../drawing';
import { blend, father, Figures, onTrunk, place, type Pose, seated } from '../../figure';
import { add, during, ease, mix, project } from '../../motion';
import { Chair, Pillow, Window } from '../../props';
import type { Scene } from '../../scene';
import { Backdrop } from '../../sets';

const chair = { x: -20, facing: 58 };
const coughs = [3.4, 4.1, 6, 6.7];

export const pillow: Scene = {
  id: 'pillow',
  seconds: 9,
  still: 4.3,
  captions: [
    { en: 'After a bypass, hug a pillow to cough', hi: 'बाईपास के बाद तकिया सीने से लगाकर खाँसें' },
  ],
  draw(t) {
    const cough = Math.max(...coughs.map((start) => during(t, start, start + 0.3, 0.18)));
    const hugging = ease(t, 0.8, 1.6);
    const holding: Pose = {
      ...seated,
      leftHand: [48, 60, -36],
      rightHand: [48, 60, 36],
      elbows: [0, 1, 0.9],
    };
    const hug = blend(
      holding,
      { leftHand: [42, 26, 6], rightHand: [44, 46, -4], smile: 0 },
      hugging,
    );
    const patient = place(
      father,
      blend(hug, { lean: 7, nod: 5, mouth: 1, eyes: 0, worry: 1 }, cough),
      chair,
    );
    const cushion = onTrunk(patient, [mix(46, 30, hugging), mix(54, 36, hugging), 0]);
    return (
      <Backdrop>
        <Window x={-262} y={-220} scale={1.25} />
        <At y={112} scale={1.74}>
          <Chair {...chair} />
          <Figures of={[patient]} childDepth={12}>
            <Pillow {...project(cushion)} scale={0.95} />
          </Figures>
          <At {...project(add(patient.head, [38, 16, 0]))} scale={cough}>
            <Stroke d="M4 -8L24 -18M8 0H32M4 8L24 16" colour={palette.steel} width={4} />
          </At>
        </At>
      </Backdrop>
    );
  },
};

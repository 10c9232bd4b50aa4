import { At, palette } from '../../drawing';
import { act, daughter, father, Figures, happy, place, sittingDown, talking } from '../../figure';
import { Drop } from '../../marks';
import { add, during, ease, mix, swing } from '../../motion';
import { Chair, Cloud, Plant, Sun } from '../../props';
import type { Scene } from '../../scene';
import { Room } from '../../sets';
import { slumped } from './slumped';

export const listen: Scene = {
  id: 'listen',
  seconds: 10,
  still: 9.4,
  captions: [
    {
      en: 'Low days are normal at first. Sit with them and listen',
      hi: 'शुरू में उदासी आम है। पास बैठकर उनकी बात सुनें',
    },
  ],
  draw(t) {
    const pose = act(
      t,
      slumped,
      [3.6, { lean: 4, nod: 0, look: -24, eyes: 1 }, 1.2],
      [7.2, happy, 1],
    );
    const patient = place(father, { ...pose, ...talking(t, 4.6, 7.1) }, { x: -54, facing: 72 });
    const nodding = 9 * swing(t, 1.2) * during(t, 4.6, 7);
    const carer = place(
      daughter,
      act(t, { ...sittingDown(t - 1), worry: 0.7, look: 26, nod: nodding }, [7.4, happy]),
      {
        x: 34,
        depth: 70,
        facing: 108,
        right: { to: add(patient.leftArm.root, [8, 2, 22]), by: ease(t, 2.7), angle: -140 },
      },
    );
    const cleared = ease(t, 6.4, 2);
    return (
      <Room zoom={mix(1.08, 1.26, ease(t, 1.4, 2))}>
        <Plant x={220} y={-14} />
        <Sun x={-160} y={-240} scale={1.15 * cleared} rotate={90 * cleared} />
        <At x={mix(-130, -215, cleared)} y={mix(-250, -215, cleared)}>
          <Cloud colour={palette.white} />
          <At opacity={1 - cleared}>
            <Cloud />
            {[-26, 0, 26].map((x) => (
              <Drop key={x} x={x} y={32 + 30 * ((t + 1 + x / 70) % 1)} scale={0.55} />
            ))}
          </At>
        </At>
        <Chair facing={90} width={250} />
        <Figures of={[patient, carer]} />
      </Room>
    );
  },
};

import { At, palette, Stroke } from '../../drawing';
import { act, Figures, mother, standing } from '../../figure';
import { Badge } from '../../marks';
import { pop } from '../../motion';
import type { Scene } from '../../scene';
import { Backdrop, DoctorOnCall, phoning } from '../../sets';
import { Packet } from './food/Packet';
import { SaltHeap } from './food/SaltHeap';

export const saltSubstitute: Scene = {
  id: 'salt-substitute',
  seconds: 9,
  still: 7.6,
  captions: [
    {
      en: 'Low-sodium salt? Ask the cardiologist first',
      hi: 'लो-सोडियम नमक? पहले दिल के डॉक्टर से पूछें',
    },
  ],
  draw(t) {
    const pose = act(
      t,
      { ...standing, leftHand: [50, 76, -70] },
      [0.4, { leftHand: [50, 44, -84], look: -34, nod: 6, worry: 0.8, smile: 0 }, 1.2],
      [3.6, { look: 14, nod: 0 }],
    );
    const potassiumSalt = (
      <Packet y={-4} scale={0.62} colour={palette.indigo}>
        <Stroke d="M-9 -22V4M10 -22L-8 -7M-2 -11L11 4" colour={palette.indigo} width={6} />
        <SaltHeap y={26} scale={0.42} />
      </Packet>
    );
    const carer = phoning(mother, pose, t - 3.6, {
      facing: 84,
      left: { holding: potassiumSalt, grip: 'open', angle: 0 },
    });
    return (
      <Backdrop>
        <At y={195} scale={1.64}>
          <Figures of={[carer]} />
        </At>
        <Badge kind="question" x={226} y={-282} scale={1.4 * pop(t, 1.8)} />
        <DoctorOnCall x={-235} y={-225} since={t - 4.4} scale={1.6} />
      </Backdrop>
    );
  },
};

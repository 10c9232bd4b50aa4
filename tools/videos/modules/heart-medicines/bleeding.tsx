import { At, palette, Stroke } from '../../drawing';
import { daughter, father, Figures, place, seated, standing, worried } from '../../figure';
import { Drop, Timer } from '../../marks';
import { add, between, ease, mix, pop, project, steady } from '../../motion';
import { Chair, Pad } from '../../props';
import type { Scene } from '../../scene';
import { AmbulanceOnCall, Backdrop } from '../../sets';

const chair = { x: -104, facing: 20 };

export const bleeding: Scene = {
  id: 'bleeding',
  seconds: 11,
  still: 5.5,
  captions: [
    { en: 'Press a cut firmly for 10 minutes', hi: 'कटी जगह को 10 मिनट कसकर दबाएँ' },
    { from: 7, en: 'Still bleeding? Go to hospital now', hi: 'खून न रुके तो तुरंत अस्पताल जाएँ' },
  ],
  draw(t) {
    const patient = place(
      { ...father, sleeveLength: 0.7 },
      { ...seated, ...worried, nod: 6, leftHand: [10, 104, -42] },
      { ...chair, right: { to: [-8, -152, 34], angle: 0 } },
    );
    const cut = between(patient.rightArm.joint, patient.rightArm.end, 0.45);
    const { x, y } = project(cut);
    const pressing = ease(t, 1.4, 1.2);
    const hand = between([30, -200, 40], add(cut, [12, -15, 8]), pressing);
    const carer = place(
      daughter,
      { ...standing, ...worried, hips: [-6, -151, 0], lean: mix(6, 22, pressing), nod: -4 },
      { x: 70, depth: 10, facing: 168, left: { to: hand, angle: 176 } },
    );
    const drip = Math.min(t, 3) % 1;
    return (
      <Backdrop>
        <At y={100} scale={1.38}>
          <Chair {...chair} />
          <Figures of={[patient]} />
          <Stroke d={`M${x - 5} ${y - 4}l9 7`} colour={palette.red} width={4} />
          <Drop x={x} y={y + 14 + 22 * drip} colour={palette.red} scale={0.7} />
          <Pad {...project(add(hand, [-10, 11, 0]))} rotate={10} scale={1.15} />
          <Figures of={[carer]} />
        </At>
        <Timer x={268} y={-262} minutes={10} gone={steady(t, 3, 4)} scale={1.25 * pop(t, 2.6)} />
        <AmbulanceOnCall x={268} y={-100} since={t - 7.4} />
      </Backdrop>
    );
  },
};

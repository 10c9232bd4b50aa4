import { palette } from '../../drawing';
import {
  act,
  calm,
  Figures,
  inPain,
  mother,
  place,
  seated,
  son,
  standing,
  talking,
} from '../../figure';
import { Badge, Bolt } from '../../marks';
import { during, pop, swing, type Vec } from '../../motion';
import { Chair, Strip, Table } from '../../props';
import type { Scene } from '../../scene';
import { DoctorOnCall, Room } from '../../sets';

const chair = { x: -170, facing: 25 };

export const painkillers: Scene = {
  id: 'painkillers',
  seconds: 10,
  still: 4.7,
  captions: [
    { en: 'Ask the doctor before any painkiller', hi: 'दर्द की कोई भी गोली डॉक्टर से पूछकर ही दें' },
  ],
  draw(t) {
    const pose = act(
      t,
      { ...seated, ...inPain, lean: 20, nod: -8 },
      [2, { eyes: 1, mouth: 0 }],
      [5, { ...calm, lean: 10 }],
    );
    const knee: Vec = [-116 + 10 * swing(Math.min(t, 5.6), 0.8), -106, 50];
    const patient = place(mother, pose, {
      ...chair,
      right: { to: knee },
      left: { to: [-46, -158, 0], by: during(t, 2.2, 5, 1) },
    });
    const carer = place(
      son,
      {
        ...act(
          t,
          standing,
          [2.8, { lean: 8, worry: 0.7, smile: 0 }],
          [6, { ...calm, lean: 0, look: -60 }],
        ),
        ...talking(t, 3.4, 5.6),
      },
      {
        x: 130,
        facing: 150,
        left: { to: [44, -222, 40], by: during(t, 3.1, 6), angle: 250 },
      },
    );
    return (
      <Room zoom={1.06}>
        <Chair {...chair} />
        <Table x={0} height={122} length={100} />
        <Strip x={-4} y={-152} scale={0.8} />
        <Figures of={[patient, carer]} />
        <Bolt x={-58} y={-80} rotate={70} colour={palette.red} scale={pop(t, 0.3)} />
        <Badge kind="cross" x={-14} y={-212} scale={pop(t, 3.9)} />
        <DoctorOnCall x={264} y={-240} since={t - 6} scale={1.2} />
      </Room>
    );
  },
};

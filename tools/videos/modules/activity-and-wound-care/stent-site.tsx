import { palette } from '../../drawing';
import { act, blend, father, Figures, kneeling, lying, place, son, worried } from '../../figure';
import { Drop, Timer } from '../../marks';
import { add, ease, pop, project, steady } from '../../motion';
import { Dhurrie, Pad } from '../../props';
import type { Scene } from '../../scene';
import { AmbulanceOnCall, Room } from '../../sets';

export const stentSite: Scene = {
  id: 'stent-site',
  seconds: 11,
  still: 6,
  captions: [
    {
      en: 'Groin wound bleeding? Lay them flat and press for 10 minutes',
      hi: 'जाँघ के घाव से खून? लिटाकर 10 मिनट दबाएँ',
    },
    {
      from: 7,
      en: 'Heavy, or not stopping? Call the ambulance',
      hi: 'खून ज़्यादा हो या न रुके तो एम्बुलेंस बुलाएँ',
    },
  ],
  draw(t) {
    const patient = place(
      father,
      act(t, { ...lying, ...worried, lean: -50, nod: 20 }, [
        0.8,
        { lean: -90, nod: 0, look: 22 },
        1.4,
      ]),
    );
    const groin = add(patient.hips, [16, -23, 14]);
    const by = ease(t, 2.2, 1);
    const carer = place(
      son,
      blend({ ...kneeling, ...worried, lean: 20 }, { lean: 46, nod: -16 }, by),
      {
        x: 44,
        depth: -58,
        facing: 112,
        left: { to: add(groin, [0, -12, 0]), by, locked: by, grip: 'closed' },
        right: { to: add(groin, [0, -16, 2]), by, locked: by, grip: 'closed' },
      },
    );
    return (
      <Room zoom={1.3}>
        <Dhurrie width={430} height={42} y={2} />
        <Figures of={[patient, carer]} childDepth={2}>
          <Drop {...project(add(groin, [0, 12, 0]))} colour={palette.red} scale={1.2} />
          <Pad {...project(groin)} scale={1.15 * pop(t, 2.4)} />
        </Figures>
        <Timer x={190} y={-190} minutes={10} gone={steady(t, 3.4, 3.6)} scale={pop(t, 3)} />
        <AmbulanceOnCall x={-160} y={-190} since={t - 7.4} scale={1} />
      </Room>
    );
  },
};

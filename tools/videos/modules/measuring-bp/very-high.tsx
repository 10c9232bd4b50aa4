import { palette } from '../../drawing';
import { act, daughter, Figures, inPain, place, standing, worried } from '../../figure';
import { Timer } from '../../marks';
import { ease, pop, steady } from '../../motion';
import { Cuff } from '../../props';
import type { Scene } from '../../scene';
import { AmbulanceOnCall, DoctorOnCall, phoning, Room } from '../../sets';
import { armOnTable, bareArmed, BpCorner, monitorSocket, seat, seatedWell } from './BpCorner';
import { measurement } from './measurement';
import { Reading } from './Reading';

export const veryHigh: Scene = {
  id: 'very-high',
  seconds: 16,
  still: 10.5,
  captions: [
    {
      en: '180/120 or more? Wait a minute and repeat',
      hi: '180/120 या ज़्यादा? एक मिनट रुककर फिर नापें',
    },
    {
      from: 7,
      en: 'Still that high? Call the doctor now',
      hi: 'फिर भी उतना ही? तुरंत डॉक्टर को फ़ोन करें',
    },
    {
      from: 11,
      en: 'With chest pain, breathlessness or weakness, call the ambulance',
      hi: 'साथ में सीने में दर्द, साँस फूलना या कमज़ोरी हो तो एम्बुलेंस बुलाएँ',
    },
  ],
  draw(t) {
    const { slack, display, done } =
      t < 4.6 ? measurement(t + 1, 184, 122) : measurement(t - 4.6, 186, 121);
    const pose = act(
      t,
      seatedWell,
      [1.6, worried],
      [11.2, { ...inPain, leftHand: [30, 26, 6], nod: 12 }],
    );
    const patient = place(bareArmed, pose, { ...seat, right: armOnTable() });
    const carer = phoning(daughter, { ...standing, ...worried }, t - 7.2, { x: -190, facing: 55 });
    return (
      <Room zoom={1.08} centre={10}>
        <BpCorner {...display} colour={done ? palette.red : palette.ink} />
        <Figures of={[patient, carer]} />
        <Cuff arm={patient.rightArm} monitor={monitorSocket} slack={slack} />
        <Reading x={260} y={-300} value="184/122" colour={palette.red} scale={pop(t, 1.4)} />
        <Timer x={260} y={-212} minutes={1} gone={steady(t, 2.4, 2.2)} scale={0.85 * pop(t, 2)} />
        <Reading x={260} y={-136} value="186/121" colour={palette.red} scale={pop(t, 6.9)} />
        <DoctorOnCall x={36} y={-272} since={t - 8} scale={1 - ease(t, 11.4, 0.3)} />
        <AmbulanceOnCall x={36} y={-272} since={t - 11.7} scale={1} />
      </Room>
    );
  },
};

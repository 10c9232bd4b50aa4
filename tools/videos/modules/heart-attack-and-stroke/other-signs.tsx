import { At } from '../../drawing';
import { act, Figures, mother, onHead, onTrunk, place, standing, worried } from '../../figure';
import { Inset, Rings, Sweat } from '../../marks';
import { ease, pop, project, swing } from '../../motion';
import { Lungs } from '../../props';
import type { Scene } from '../../scene';
import { Backdrop } from '../../sets';

export const otherSigns: Scene = {
  id: 'other-signs',
  seconds: 10,
  still: 8,
  captions: [
    {
      en: 'It may hurt in the arm, jaw or upper belly',
      hi: 'दर्द बाँह, जबड़े या पेट के ऊपर भी हो सकता है',
    },
    {
      from: 5.2,
      en: 'Or there may be only cold sweat and breathlessness',
      hi: 'या सिर्फ़ ठंडा पसीना आए और साँस फूले',
    },
  ],
  draw(t) {
    const gasp = ease(t, 5.2) * swing(t, 0.9);
    const pose = act(t, { ...standing, leftHand: [8, 108, -58], rightHand: [8, 108, 58] }, [
      0.6,
      worried,
    ]);
    const patient = place(
      mother,
      { ...pose, mouth: gasp, hips: [0, -152 - 3 * gasp, 0], nod: -6 * gasp },
      { facing: 90 },
    );
    const aches = [
      patient.leftArm.joint,
      patient.rightArm.joint,
      onHead(patient, [10, 20, -19]),
      onTrunk(patient, [20, 56, 0]),
    ];
    return (
      <Backdrop>
        <At y={225} scale={1.72}>
          <Figures of={[patient]} />
          {aches.map((ache, index) => (
            <Rings key={index} t={t} {...project(ache)} scale={0.72 * pop(t, 0.8 + index * 0.9)} />
          ))}
          <Sweat t={t} {...project(patient.head)} opacity={ease(t, 5.2)} />
        </At>
        <Inset x={240} y={-220} scale={1.15 * pop(t, 6)}>
          <Lungs scale={0.9 + 0.2 * gasp} />
        </Inset>
      </Backdrop>
    );
  },
};

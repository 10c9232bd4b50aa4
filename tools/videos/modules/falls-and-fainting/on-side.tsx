import { At, palette } from '../../drawing';
import {
  act,
  daughter,
  father,
  Figures,
  type Gesture,
  Head,
  place,
  type Pose,
  standing,
  unconscious,
} from '../../figure';
import { Badge, Waves } from '../../marks';
import { during, mix, pop, project, swing } from '../../motion';
import { Dhurrie, LargeHand } from '../../props';
import type { Scene } from '../../scene';
import { Backdrop } from '../../sets';

// Seen from above, so "forward" is off the floor and "down" is towards the helper.
const onBack: Pose = {
  ...standing,
  ...unconscious,
  sway: 90,
  hips: [0, -220, 0],
  leftFoot: [0, -238, -145],
  rightFoot: [0, -204, -145],
  elbows: [0.2, 1, 0.5],
};
const nearArmOut: Gesture = { rightHand: [0, -50, 88] };
const handToCheek: Gesture = { leftHand: [26, -30, 28] };
const farKneeUp: Gesture = { leftFoot: [0, -236, -84], twist: 14 };
const rolled: Gesture = {
  twist: 88,
  look: -16,
  rightHand: [74, -52, 30],
  leftHand: [22, -38, 24],
  leftFoot: [10, -160, -84],
  rightFoot: [-10, -222, -145],
};

export const onSide: Scene = {
  id: 'on-side',
  seconds: 14,
  still: 13,
  captions: [
    {
      en: 'Breathing normally but not waking? Turn them on their side',
      hi: 'साँस ठीक है, पर होश नहीं आया? करवट दिलाएँ',
    },
    {
      from: 3.8,
      en: 'Far hand to the cheek. Pull the far knee towards you',
      hi: 'दूर वाला हाथ गाल पर रखें। दूर वाला घुटना अपनी ओर खींचें',
    },
    { from: 10, en: 'Tilt the chin up and watch the breathing', hi: 'ठोड़ी ऊपर करें और साँस देखते रहें' },
  ],
  draw(t) {
    const pose = act(
      t,
      onBack,
      [1.4, { rightHand: [0, 30, 130] }, 0.9],
      [2, nearArmOut, 1],
      [4, { leftHand: [70, 40, -10] }],
      [4.5, handToCheek, 1],
      [6.3, farKneeUp, 1],
      [7.6, rolled, 2],
      [10.3, { nod: -18 }, 1],
    );
    const patient = place(father, { ...pose, chest: 2 * swing(t, 2.5) }, { facing: 90 });
    const knee = project(patient.leftLeg.joint);
    return (
      <Backdrop>
        <Dhurrie y={-154} width={660} height={330} />
        <At x={4} y={156} scale={1.62}>
          <Figures of={[patient]} />
          {/* Drawn again, because the cheek rests on the hand. */}
          <Head body={patient} />
          <LargeHand
            person={daughter}
            x={knee.x}
            y={knee.y + mix(260, 22, during(t, 5.4, 9.8, 1))}
            rotate={-90}
            scale={0.28}
          />
          <Waves
            t={t / 2}
            x={-172}
            y={-198}
            rotate={160}
            colour={palette.teal}
            scale={0.7 * pop(t, 10.4)}
          />
        </At>
        <Badge kind="tick" x={230} y={-40} scale={1.2 * pop(t, 11)} />
      </Backdrop>
    );
  },
};

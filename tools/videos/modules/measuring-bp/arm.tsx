import { act, Figures, happy, place, type Pose } from '../../figure';
import { Badge, Guide, Heart } from '../../marks';
import { ease, pop, project, swing } from '../../motion';
import { Cuff, cuffPlace } from '../../props';
import type { Scene } from '../../scene';
import { Room } from '../../sets';
import { armOnTable, bareArmed, BpCorner, monitorSocket, seat, seatedWell } from './BpCorner';

const hanging: Pose = { ...seatedWell, rightHand: [4, 112, 44] };

export const arm: Scene = {
  id: 'arm',
  seconds: 9,
  still: 8,
  captions: [
    { en: 'Rest the arm on a table', hi: 'बाँह को मेज़ पर टिकाएँ' },
    { from: 4.2, en: 'Keep the cuff level with the heart', hi: 'कफ़ दिल की सीध में रहे' },
  ],
  draw(t) {
    const patient = place(bareArmed, act(t, hanging, [6, happy]), {
      ...seat,
      right: armOnTable(ease(t, 2.2, 1.4)),
    });
    const level = project(cuffPlace(patient.rightArm));
    const heart = { x: -165, y: level.y };
    return (
      <Room zoom={1.3}>
        <BpCorner />
        <Figures of={[patient]} />
        <Cuff arm={patient.rightArm} monitor={monitorSocket} />
        <Badge kind="cross" x={-145} y={-90} scale={0.85 * pop(t, 0.5, 2.2)} />
        <Guide from={heart} to={level} drawn={ease(t, 4.8, 1.2)} />
        <Heart {...heart} scale={pop(t, 4.3) * (1.1 + 0.15 * swing(t, 0.9))} />
        <Badge kind="tick" x={20} y={-215} scale={0.85 * pop(t, 6.2)} />
      </Room>
    );
  },
};

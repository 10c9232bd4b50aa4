import { At, palette } from '../../drawing';
import { Badge } from '../../marks';
import { ease, pop, steady } from '../../motion';
import { Tablet } from '../../props';
import type { Scene } from '../../scene';
import { Backdrop } from '../../sets';
import { Artery } from './Artery';

const STOPPED = 4;
const REWOUND = 9;
const SPEED = 110;

export const stent: Scene = {
  id: 'stent',
  seconds: 13,
  still: 2.5,
  captions: [
    { en: 'Blood thinners keep the stent open', hi: 'खून पतला करने की दवा स्टेंट को खुला रखती है' },
    {
      from: STOPPED,
      en: 'Without them, a clot can block it',
      hi: 'दवा रुकी तो थक्का स्टेंट को बंद कर सकता है',
    },
    {
      from: REWOUND,
      en: 'Never stop them without the cardiologist',
      hi: 'दिल के डॉक्टर से पूछे बिना इसे कभी न रोकें',
    },
  ],
  draw(t) {
    // The last caption rewinds to the open stent.
    const time = t % REWOUND;
    const clotted = steady(time, STOPPED + 1, 3);
    // The blood slows evenly to a halt while the clot grows.
    const flowed = SPEED * (Math.min(time, STOPPED + 1) + 3 * (clotted - clotted ** 2 / 2));
    return (
      <Backdrop>
        <Artery y={-105} flowed={flowed} clotted={clotted} />
        <At y={-270} opacity={1 - 0.85 * ease(time, STOPPED)}>
          <Tablet x={-52} scale={3} />
          <Tablet x={52} scale={3} colour={palette.coral} />
        </At>
        <Badge kind="tick" x={136} y={-270} scale={1.3 * pop(time, 0.8, STOPPED)} />
        <Badge kind="cross" x={14} y={-105} scale={1.6 * pop(time, 7.4)} />
      </Backdrop>
    );
  },
};

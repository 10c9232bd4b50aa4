import { palette } from '../../drawing';
import { Badge, Timer } from '../../marks';
import { during, pop, steady, swing, travel } from '../../motion';
import type { Scene } from '../../scene';
import { Backdrop } from '../../sets';
import { Oximeter } from './Oximeter';
import { clipped, RestingHand } from './RestingHand';

const settling = [93, 95, 94, 96, 97];

export const oximeterOn: Scene = {
  id: 'oximeter',
  seconds: 10,
  still: 9.2,
  captions: [
    {
      en: 'Clip it on a warm finger with no nail polish',
      hi: 'उँगली ठंडी न हो, उस पर नेल पॉलिश न हो',
    },
    { from: 4.2, en: 'Keep still. Wait a full minute', hi: 'हाथ स्थिर रखें। पूरा एक मिनट रुकें' },
  ],
  draw(t) {
    const on = t > 3.8;
    const oxygen = settling[Math.round(steady(t, 3.8, 3.6) * (settling.length - 1))];
    return (
      <Backdrop>
        <RestingHand x={-215} scale={1.85}>
          <Oximeter
            {...travel(t, { x: 190, y: -40 }, [1.3, clipped, 1.3])}
            open={during(t, 0.6, 2.7)}
            oxygen={on ? oxygen : undefined}
            pulse={on ? swing(t, 0.8) : 0}
            colour={t > 8.4 ? palette.green : palette.ink}
          />
        </RestingHand>
        <Timer x={290} y={-270} minutes={1} gone={steady(t, 4.6, 3.8)} scale={1.15 * pop(t, 4.2)} />
        <Badge kind="tick" x={250} y={-140} scale={1.3 * pop(t, 8.5)} />
      </Backdrop>
    );
  },
};

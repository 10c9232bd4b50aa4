import { act, father, Figures, happy, place, stroll } from '../../figure';
import { ease, spot, steady } from '../../motion';
import type { Scene } from '../../scene';
import { Room } from '../../sets';
import { Bathroom, GRAB_BAR_HEIGHT } from './Bathroom';

const WALK = 290;

export const safeHome: Scene = {
  id: 'safe-home',
  seconds: 10,
  still: 9.4,
  captions: [
    {
      en: 'Prevent falls: dry floor, grab bar, night light',
      hi: 'गिरने से बचाएँ: सूखा फ़र्श, पकड़ने का हैंडल, रात में रोशनी',
    },
  ],
  draw(t) {
    const walked = WALK * steady(t, 4.6, 3.6);
    const x = walked - 310;
    const bar = spot({ x: x + 62, y: -GRAB_BAR_HEIGHT }, -40);
    const patient = place(father, act(t, stroll(walked, WALK), [8.2, happy]), {
      x,
      facing: 14,
      left: { to: bar, by: ease(t, 6.2), grip: 'closed' },
    });
    return (
      <Room>
        <Bathroom t={t} />
        <Figures of={[patient]} />
      </Room>
    );
  },
};

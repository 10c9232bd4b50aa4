import { At, palette, Stroke } from '../../drawing';
import {
  act,
  father,
  Figures,
  jogging,
  place,
  seatBehind,
  sittingDown,
  son,
  standing,
  stroll,
} from '../../figure';
import { Forbidden, Timer } from '../../marks';
import { during, mix, pop, steady } from '../../motion';
import { Bidi, Chair, Glass } from '../../props';
import type { Scene } from '../../scene';
import { Room } from '../../sets';

const WALK = 90;

export const prepare: Scene = {
  id: 'prepare',
  seconds: 9,
  still: 8.5,
  captions: [
    {
      en: 'For 30 minutes before: no chai, tobacco or exercise',
      hi: '30 मिनट पहले से चाय, तंबाकू, कसरत नहीं',
    },
  ],
  draw(t) {
    const walked = WALK * steady(t, 4.3, 1.4);
    const pose = act(
      t,
      walked < WALK ? stroll(walked, WALK) : sittingDown(t - 6.7),
      [1.2, { rightHand: [62, 6, 0] }],
      [3.4, { rightHand: standing.rightHand }],
    );
    const facing = mix(160, 20, during(t, 3.6, 6, 0.7));
    const patient = place(father, pose, {
      x: walked - 10,
      facing,
      right: { angle: -95, by: during(t, 1.2, 3.3) },
    });
    return (
      <Room>
        <Chair {...seatBehind({ x: WALK - 10, facing: 160 })} />
        <Forbidden x={-160} y={-286} since={t - 0.3}>
          <Glass y={10} scale={1.7} drink={palette.chai} />
          <Stroke
            d="M-8 -28q-6 -6 0 -11t0 -9M8 -28q-6 -6 0 -11t0 -9"
            colour={palette.steel}
            width={3}
          />
        </Forbidden>
        <Forbidden x={-290} y={-206} since={t - 1.3}>
          <Bidi lit scale={1.2} />
        </Forbidden>
        <Forbidden x={-168} y={-104} since={t - 2.3}>
          <At y={50} scale={0.31}>
            <Figures of={[place(son, jogging(Math.min(t, 6.2) * 200))]} />
          </At>
        </Forbidden>
        <Timer x={280} y={-260} minutes={30} gone={steady(t, 3.8, 4)} scale={1.25 * pop(t, 3.3)} />
        <Figures of={[patient]} />
      </Room>
    );
  },
};

import { At, Digits, palette } from '../../drawing';
import { act, father, Figures, happy, type Person, place, stroll } from '../../figure';
import { Guide, Inset } from '../../marks';
import { ease, mix, pop, steady } from '../../motion';
import { Sun, Window } from '../../props';
import type { Scene } from '../../scene';
import { Room } from '../../sets';

const WALK = 170;
const PLATFORM = 14;
const barefoot: Person = { ...father, shoes: undefined };

export const weigh: Scene = {
  id: 'weigh',
  seconds: 9,
  still: 8,
  captions: [{ en: 'Weigh every morning, before eating or drinking', hi: 'रोज़ सुबह खाली पेट वज़न लें' }],
  draw(t) {
    const walked = WALK * steady(t, 1.6, 2.2);
    const pose = act(
      t,
      stroll(walked, WALK),
      [4.2, { nod: 24 }],
      [6.4, { ...happy, nod: 0, look: 24 }],
    );
    return (
      <Room>
        <Window x={-272} y={-220} scale={1.25}>
          <Sun y={mix(80, 0, ease(t, 0, 2.4))} />
        </Window>
        <rect x={-42} y={-PLATFORM - 6} width={104} height={26} rx={10} fill={palette.indigo} />
        <rect x={-8} y={-6} width={36} height={9} rx={3} fill={palette.aqua} />
        <At y={-PLATFORM * ease(walked, WALK - 75, 40)}>
          <Figures of={[place(barefoot, pose, { x: walked - WALK, facing: 12 })]} />
        </At>
        <Guide
          from={{ x: 70, y: -24 }}
          to={{ x: 170, y: -130 }}
          drawn={ease(t, 3.6, 0.4)}
          colour={palette.slate}
        />
        <Inset x={220} y={-185} scale={1.4 * pop(t, 3.8)}>
          <Digits size={42} value={(68 * ease(t, 3.9, 1.4)).toFixed(1)} colour={palette.teal} />
        </Inset>
      </Room>
    );
  },
};

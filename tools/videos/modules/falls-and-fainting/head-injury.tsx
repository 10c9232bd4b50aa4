import { palette } from '../../drawing';
import {
  act,
  calm,
  Figures,
  handToBrow,
  inPain,
  mother,
  onHead,
  place,
  seated,
  worried,
} from '../../figure';
import { Arrow, Drop, Inset, Rings } from '../../marks';
import { ease, mix, pop, project, swing } from '../../motion';
import { Chair, Strip } from '../../props';
import type { Scene } from '../../scene';
import { Room } from '../../sets';
import { Hospital } from './Hospital';

const chair = { x: -150, facing: 55 };

export const headInjury: Scene = {
  id: 'head-injury',
  seconds: 9,
  still: 4.4,
  captions: [
    {
      en: 'Head knock on blood thinners? Go to hospital',
      hi: 'खून पतला करने की दवा और सिर पर चोट? अस्पताल जाएँ',
    },
    { from: 5.2, en: 'Go even if they feel well', hi: 'तबीयत ठीक लगे, तब भी जाएँ' },
  ],
  draw(t) {
    const pose = act(
      t,
      { ...seated, ...worried },
      [0.4, { ...handToBrow, ...inPain, sway: 5 }],
      [5.2, { ...seated, ...calm }, 1],
    );
    const patient = place(mother, pose, chair);
    return (
      <Room zoom={1.26}>
        <Chair {...chair} />
        <Figures of={[patient]} />
        <Rings t={t} {...project(onHead(patient, [8, -24, 12]))} scale={0.9} />
        <Inset x={-20} y={-205} scale={0.72 * pop(t, 1.4)}>
          <Strip x={-10} rotate={-12} />
          <Drop x={32} y={14} scale={1.7} colour={palette.red} />
        </Inset>
        <Arrow
          x={mix(10, 44, ease(t, 2.4)) + 8 * swing(t, 1)}
          y={-100}
          length={70}
          colour={palette.red}
          scale={1.2 * pop(t, 2.4)}
        />
        <Hospital x={164} y={-14} scale={1.2 * pop(t, 3)} />
      </Room>
    );
  },
};

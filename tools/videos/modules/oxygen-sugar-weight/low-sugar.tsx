import { At, palette, Stroke } from '../../drawing';
import {
  act,
  daughter,
  father,
  Figures,
  happy,
  place,
  seated,
  standing,
  worried,
} from '../../figure';
import { Sweat, Timer } from '../../marks';
import { between, during, ease, type Point, pop, project, sin, spot, steady } from '../../motion';
import { Chair, Glass, Spoon, Table } from '../../props';
import type { Scene } from '../../scene';
import { Room } from '../../sets';
import { Glucometer } from './Glucometer';

const chair = { x: -96, facing: 30 };
const glassOnTable: Point = { x: 4, y: -140 };

export const lowSugar: Scene = {
  id: 'low-sugar',
  seconds: 14,
  still: 2.5,
  captions: [
    {
      en: 'Under 70, awake and able to swallow? Give one tablespoon of sugar',
      hi: 'शुगर 70 से कम, होश है और निगल सकते हैं? एक बड़ा चम्मच चीनी दें',
    },
    { from: 8.2, en: 'Test again after 15 minutes', hi: '15 मिनट बाद फिर जाँचें' },
  ],
  draw(t) {
    const unwell = 1 - ease(t, 9, 2);
    const drinking = during(t, 5.2, 7.2);
    const lifted = t > 4.7 && t < 8.3;
    const glass = <Glass level={0.75 * (1 - ease(t, 5.7, 1.4))} rotate={-55 * drinking} />;
    const pose = act(
      t,
      {
        ...seated,
        ...worried,
        lean: 4 + unwell * sin(t * 1900) * (1 - drinking),
        nod: -10 * drinking,
      },
      [10.5, happy],
    );
    const toLips = between(
      spot({ x: glassOnTable.x - 9, y: glassOnTable.y }, 44),
      [-54, -222, 44],
      during(t, 4.8, 7.3, 0.9),
    );
    const patient = place(father, pose, {
      ...chair,
      right: { to: toLips, by: during(t, 4, 8.4), angle: 0, holding: lifted && glass },
    });
    const spoon = (
      <Spoon
        x={-40}
        flip
        rotate={-40 * during(t, 2.6, 3.5, 0.4)}
        heap={16 * (1 - ease(t, 2.8, 0.5))}
        scale={1 - ease(t, 4.2, 0.3)}
      />
    );
    const carer = place(
      daughter,
      act(t, { ...standing, ...worried, lean: 8, nod: 8 }, [11.5, happy]),
      {
        x: 140,
        facing: 155,
        left: { to: [54, -196, 30], by: during(t, 0.8, 3.8, 1), angle: 180, holding: spoon },
      },
    );
    const better = t > 11.5;
    return (
      <Room zoom={1.08}>
        <Glucometer
          x={-250}
          y={-120}
          scale={1.5}
          sugar={better ? 96 : 62}
          colour={better ? palette.green : palette.red}
        />
        <Chair {...chair} />
        <Table x={36} height={122} length={110} />
        <At opacity={during(t, 2.8, 3.3, 0.15)}>
          <Stroke d="M4 -182V-150" colour={palette.steel} width={4} dash="0 7" />
        </At>
        {!lifted && <At {...glassOnTable}>{glass}</At>}
        <Figures of={[patient, carer]} />
        <Sweat t={t} {...project(patient.head)} opacity={unwell} />
        <Timer x={262} y={-235} minutes={15} gone={steady(t, 8.6, 2.8)} scale={pop(t, 8.2)} />
      </Room>
    );
  },
};

import { At, palette } from '../../drawing';
import { father } from '../../figure';
import { Badge } from '../../marks';
import { ease, mix, pop } from '../../motion';
import { LargeHand, Tablet } from '../../props';
import type { Scene } from '../../scene';
import { Backdrop } from '../../sets';
import { cell, PillBox } from './PillBox';

const MISSED_DAY = 2;

export const missedDose: Scene = {
  id: 'missed-dose',
  seconds: 9,
  still: 7,
  captions: [
    { en: 'Missed a dose? Never give a double dose', hi: 'खुराक छूट गई? दोगुनी खुराक कभी न दें' },
  ],
  draw(t) {
    const remains = (day: number, row: number) =>
      Number(day > MISSED_DAY || (day === MISSED_DAY && row === 0));
    return (
      <Backdrop>
        <At y={-278} scale={1.1}>
          <PillBox filled={remains} />
          <At {...cell(MISSED_DAY, 0)} scale={pop(t, 0.6)}>
            <circle r={26} fill="none" stroke={palette.coral} strokeWidth={6} />
          </At>
        </At>
        <At x={mix(-700, -250, ease(t, 1.4, 1.3))} y={-70} scale={1.4}>
          <LargeHand person={father} palmUp />
          <Tablet x={24} y={4} colour={palette.marigold} />
          <Tablet x={52} y={-4} colour={palette.marigold} />
          <Badge kind="cross" x={112} y={-68} scale={pop(t, 3)} />
        </At>
        <At x={mix(700, 250, ease(t, 4.2, 1.3))} y={-70} scale={1.4}>
          <LargeHand person={father} palmUp flip />
          <Tablet x={-38} colour={palette.marigold} />
          <Badge kind="tick" x={-112} y={-68} scale={pop(t, 5.8)} />
        </At>
      </Backdrop>
    );
  },
};

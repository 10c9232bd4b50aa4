import { act, daughter, father, Figures, place, seated, worried } from '../../figure';
import { Waves } from '../../marks';
import { add, ease, pop, type Vec } from '../../motion';
import { Chair, Table } from '../../props';
import type { Scene } from '../../scene';
import { phoning, Room } from '../../sets';
import { MedicineBox } from './MedicineBox';
import { slumped } from './slumped';

const joinedHands: Vec = [-62, -116, 52];

export const crisis: Scene = {
  id: 'crisis',
  seconds: 11,
  still: 9.5,
  captions: [
    {
      en: 'Talk of suicide? Stay, and call for help now',
      hi: 'जान देने की बात करें? साथ रहें, तुरंत मदद लें',
    },
    {
      from: 5.6,
      en: 'Lock medicines away. Tele-MANAS is free: 14416',
      hi: 'दवाएँ ताले में रखें। टेली-मानस मुफ़्त है: 14416',
    },
  ],
  draw(t) {
    const patient = place(father, act(t, slumped, [4, { lean: 8, nod: 4, look: 22 }, 1.5]), {
      x: -10,
      facing: 104,
      right: { to: joinedHands, by: ease(t, 1) },
    });
    const carer = phoning(daughter, { ...seated, ...worried, look: -20 }, t - 2.4, {
      x: -118,
      facing: 72,
      left: { to: add(joinedHands, [-4, -6, 6]), by: ease(t, 0.6, 1.2) },
    });
    return (
      <Room zoom={1.26}>
        <Chair x={-64} facing={90} width={240} />
        <Table x={180} height={110} length={130} />
        <MedicineBox x={180} y={-108} shut={ease(t, 6)} locked={ease(t, 7, 1)} />
        <Figures of={[patient, carer]} />
        <Waves t={t} x={-160} y={-228} rotate={190} scale={pop(t, 3.2)} />
      </Room>
    );
  },
};

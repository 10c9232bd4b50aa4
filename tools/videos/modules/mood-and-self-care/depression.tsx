import { act, father, Figures, place, seated, son, standing, worried } from '../../figure';
import { steady } from '../../motion';
import { Chair } from '../../props';
import type { Scene } from '../../scene';
import { DoctorOnCall, phoning, Room } from '../../sets';
import { Fortnight } from './Fortnight';
import { slumped } from './slumped';

const chair = { x: 40, facing: 130 };

export const depression: Scene = {
  id: 'depression',
  seconds: 10,
  still: 9,
  captions: [
    { en: 'Low for over two weeks? Tell the doctor', hi: 'दो हफ़्ते से ज़्यादा उदासी? डॉक्टर को बताएँ' },
  ],
  draw(t) {
    const patient = place(father, act(t, { ...seated, ...worried }, [0.6, slumped, 4]), chair);
    const carer = phoning(son, act(t, standing, [2.5, worried]), t - 5, { x: 266, facing: 128 });
    return (
      <Room>
        <Fortnight x={-204} y={-220} days={14 * steady(t, 0.4, 4.2)} />
        <Chair {...chair} />
        <Figures of={[patient, carer]} />
        <DoctorOnCall x={140} y={-286} since={t - 5.8} scale={1.1} />
      </Room>
    );
  },
};

import {
  act,
  daughter,
  father,
  Figures,
  handOnChest,
  inPain,
  place,
  seated,
  standing,
  worried,
} from '../../figure';
import { Waves } from '../../marks';
import { ease, mix, pop, swing } from '../../motion';
import { Ambulance, Chair } from '../../props';
import type { Scene } from '../../scene';
import { phoning, Room } from '../../sets';

export const callFirst: Scene = {
  id: 'call-first',
  seconds: 8,
  still: 6.3,
  captions: [
    { en: 'Call the ambulance first, even if unsure', hi: 'पक्का न हो, तब भी पहले एम्बुलेंस बुलाएँ' },
  ],
  draw(t) {
    const chair = { x: -280, facing: 35 };
    const patient = place(
      father,
      { ...seated, ...handOnChest, ...inPain, lean: 6 + 2 * swing(t, 1.5) },
      chair,
    );
    const carer = phoning(
      daughter,
      act(t, { ...standing, ...worried, look: 70 }, [1, { look: 0 }]),
      t - 0.8,
      { x: -110, facing: 62 },
    );
    return (
      <Room>
        <Ambulance t={t} x={mix(720, 180, ease(t, 3, 2.6))} y={-8} scale={1.6} />
        <Chair {...chair} />
        <Figures of={[patient, carer]} />
        <Waves t={t} x={-78} y={-286} scale={1.4 * pop(t, 1.8)} />
      </Room>
    );
  },
};

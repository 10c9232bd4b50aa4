import { daughter, father, Figures, happy, place, walking } from '../../figure';
import type { Scene } from '../../scene';
import { Park } from '../../sets';

const SPEED = 92;

export const walk: Scene = {
  id: 'walk',
  seconds: 8,
  still: 1.25,
  captions: [
    {
      en: 'Start with 5 to 10 minutes on flat ground',
      hi: 'समतल जगह पर 5 से 10 मिनट की सैर से शुरू करें',
    },
  ],
  draw(t) {
    const walked = SPEED * t;
    const patient = place(
      father,
      { ...walking(walked), ...happy },
      { x: 52, depth: 50, facing: 6 },
    );
    const carer = place(
      daughter,
      { ...walking(walked + 65), ...happy, look: 20 },
      { x: -62, facing: 6 },
    );
    return (
      <Park walked={walked}>
        <Figures of={[patient, carer]} />
      </Park>
    );
  },
};

import { daughter, Figures, happy, jogging, place } from '../../figure';
import { Sun } from '../../props';
import type { Scene } from '../../scene';
import { Park } from '../../sets';
import { Bedroom } from './Bedroom';

const NIGHT = 5;

export const ownHealth: Scene = {
  id: 'own-health',
  seconds: 10,
  still: 9,
  captions: [
    { en: 'Your health matters too. Keep moving', hi: 'आपकी सेहत भी ज़रूरी है। रोज़ थोड़ा टहलें' },
    { from: NIGHT, en: 'And sleep 7 to 8 hours', hi: 'और 7 से 8 घंटे की नींद लें' },
  ],
  draw(t) {
    if (t >= NIGHT) return <Bedroom t={t - NIGHT} />;
    const walked = 165 * t;
    return (
      <Park walked={walked}>
        <Sun x={-130} y={-312} scale={1.1} />
        <Figures
          of={[place(daughter, { ...jogging(walked), ...happy }, { depth: 40, facing: 8 })]}
        />
      </Park>
    );
  },
};

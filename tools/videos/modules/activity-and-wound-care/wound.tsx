import { At, Digits, palette, Stroke } from '../../drawing';
import { bareChested, daughter, father, worried } from '../../figure';
import { Inset } from '../../marks';
import { ease, mix, pop } from '../../motion';
import type { Scene } from '../../scene';
import { ChestCloseUp, DoctorOnCall, HandWashing } from '../../sets';
import { Scar } from './Scar';

const WASHED = 3.4;
const MAGNIFIED = 1.7;

export const wound: Scene = {
  id: 'wound',
  seconds: 13,
  still: 11.5,
  captions: [
    { en: 'Wash your hands, then check the wound each day', hi: 'हाथ धोकर रोज़ घाव देखें' },
    {
      from: 7,
      en: 'Red, oozing or fever? Call the care team',
      hi: 'घाव लाल हो, रिसे या बुखार हो? केयर टीम को बताएँ',
    },
  ],
  draw(t) {
    if (t < WASHED) return <HandWashing t={t} person={daughter} />;
    const y = mix(-116, -54, ease(t, 4.4, 2.6));
    const scar = <Scar inflamed={ease(t, 6.4, 1)} />;
    const fever = ease(t, 8.2, 1.2);
    return (
      <ChestCloseUp person={bareChested} face={worried}>
        {scar}
        <At y={y} scale={pop(t, 3.8)}>
          <Stroke d="M46 40L104 88" colour={palette.slate} width={16} />
          <Inset fill={father.skin} scale={0.95}>
            <At y={-y * MAGNIFIED} scale={MAGNIFIED}>
              {scar}
            </At>
          </Inset>
          <circle r={59} fill="none" stroke={palette.slate} strokeWidth={8} />
        </At>
        <Inset x={-250} y={-225} scale={1.4 * pop(t, 7.8)}>
          <Stroke d="M-36 24H38" colour={palette.silver} width={15} />
          <Stroke d={`M-36 24h${mix(30, 62, fever)}`} colour={palette.red} width={6} />
          <circle cx={-36} cy={24} r={10} fill={palette.red} />
          <Digits
            y={-14}
            size={32}
            value={`${mix(37, 38, fever).toFixed(1)}°`}
            colour={palette.red}
          />
        </Inset>
        <DoctorOnCall x={250} y={-225} since={t - 9.6} scale={1.4} />
      </ChestCloseUp>
    );
  },
};

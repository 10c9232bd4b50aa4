import { along, arc, At, Digits, palette, Stroke, through } from '../../drawing';
import { act, daughter, father, Figures, place, seated, standing, worried } from '../../figure';
import { between, ease, mix, pop } from '../../motion';
import { Chair } from '../../props';
import type { Scene } from '../../scene';
import { DoctorOnCall, phoning, Room } from '../../sets';

const chair = { x: 20, facing: 40 };

const days = [
  { kilos: 68, colour: palette.green },
  { kilos: 69.1, colour: palette.amber },
  { kilos: 70.3, colour: palette.red },
];

export const fluid: Scene = {
  id: 'fluid',
  seconds: 10,
  still: 9,
  captions: [
    {
      en: 'Up more than 2 kg in 3 days? Call the doctor',
      hi: '3 दिन में 2 किलो से ज़्यादा बढ़े? डॉक्टर को बताएँ',
    },
  ],
  draw(t) {
    const patient = place(
      { ...father, shoes: undefined },
      act(t, seated, [3, { ...worried, lean: 14, nod: 18 }]),
      chair,
    );
    const carer = phoning(daughter, act(t, standing, [3.6, worried]), t - 5, {
      x: 255,
      facing: 125,
    });
    const swelling = ease(t, 1.4, 2.6);
    return (
      <Room>
        {days.map(({ kilos, colour }, day) => {
          const height = (kilos - 66) * 56 * ease(t, 0.3 + day * 1.2);
          return (
            <At key={kilos} x={day * 86 - 300} y={-12}>
              <rect x={-32} y={-height} width={64} height={height} rx={14} fill={colour} />
              <Digits
                y={-height - 24}
                size={34}
                value={kilos.toFixed(1)}
                colour={colour}
                scale={pop(t, 0.7 + day * 1.2)}
              />
              <Digits
                y={-28}
                size={28}
                value={day + 1}
                colour={palette.white}
                scale={pop(t, 0.7 + day * 1.2)}
              />
            </At>
          );
        })}
        <Chair {...chair} />
        <Figures of={[patient, carer]} />
        {[patient.leftLeg, patient.rightLeg].map(({ joint, end, toe }, index) => (
          <Stroke
            key={index}
            d={along(between(end, joint, 0.16), end, between(end, toe, 0.6))}
            colour={father.skin}
            width={mix(12, 25, swelling)}
          />
        ))}
        <At x={82} y={-6} scale={pop(t, 3.8)}>
          <Stroke d={through(...arc(40))} colour={palette.red} width={3.5} dash="4 8" />
        </At>
        <DoctorOnCall x={140} y={-292} since={t - 5.8} scale={1.05} />
      </Room>
    );
  },
};

import { At, palette, Stroke } from '../../drawing';
import { act, father, Figures, happy, place, standing } from '../../figure';
import { HeartFace, Sparkle } from '../../marks';
import { cos, during, ease, mix, pop, sin, steady, swing, type Vec } from '../../motion';
import { Bidi, Plant } from '../../props';
import type { Scene } from '../../scene';
import { Room } from '../../sets';

const overBin: Vec = [-26, -196, 30];

const gutkha = (
  <At rotate={12}>
    <rect x={-15} y={-20} width={30} height={40} rx={2} fill={palette.clay} />
    <Stroke d="M-14 -16H15M-14 16H15" colour={palette.silver} width={5} dash="2 2" square />
    <path d="M-7 7Q-8 -8 8 -8Q8 7 -7 7" fill={palette.cream} />
  </At>
);

const habits = [
  { taken: -1, dropped: 2, thing: <Bidi x={14} y={-12} scale={0.9} /> },
  { taken: 3.3, dropped: 5, thing: gutkha },
];

export const tobacco: Scene = {
  id: 'tobacco',
  seconds: 9,
  still: 2.45,
  captions: [
    { en: 'Quit all tobacco: cigarette, bidi, gutkha', hi: 'सिगरेट, बीड़ी, गुटखा: हर तंबाकू छोड़ें' },
  ],
  draw(t) {
    const held = habits.find(({ taken, dropped }) => t > taken && t < dropped);
    const patient = place(
      father,
      act(t, { ...standing, smile: 0, nod: 12 }, [5.8, { ...happy, nod: -3, look: 20 }]),
      {
        x: -120,
        facing: 28,
        right: {
          to: overBin,
          by: during(t, 0.4, 2.6, 0.7) + during(t, 3.5, 5.6, 0.8),
          holding: held?.thing,
        },
      },
    );
    const mood = (ease(t, 2.3) + ease(t, 5.4)) / 2;
    return (
      <Room zoom={1.06}>
        <Plant x={-270} y={-14} />
        <Figures of={[patient]} />
        {habits
          .filter(({ dropped }) => t >= dropped)
          .map(({ dropped, thing }) => (
            <At key={dropped} x={-17} y={mix(-188, -36, steady(t, dropped, 0.8) ** 2)}>
              {thing}
            </At>
          ))}
        <Stroke
          d="M-50 -86H34L26 -2H-42ZM-56 -88H40"
          colour={palette.slate}
          fill={palette.slate}
          width={10}
        />
        <Stroke d="M-30 -66L-27 -18M-8 -66V-18M14 -66L11 -18" colour={palette.steel} width={5} />
        <HeartFace x={185} y={-200} mood={mood} scale={1 + mood * (0.2 + 0.08 * swing(t, 1))} />
        {[-60, 0, 60].map((angle) => (
          <Sparkle
            key={angle}
            x={185 + 116 * sin(angle)}
            y={-210 - 90 * cos(angle)}
            scale={1.3 * pop(t, 6.4 + angle / 300)}
          />
        ))}
      </Room>
    );
  },
};

import { At, palette, Stroke } from '../../drawing';
import { bareChested, daughter } from '../../figure';
import { Bolt, Forbidden, Waves } from '../../marks';
import { during, mix, type Point, pop, travel } from '../../motion';
import { Aed, LargeHand } from '../../props';
import type { Scene } from '../../scene';
import { ChestCloseUp } from '../../sets';

const machine: Point = { x: 270, y: -150 };

/** His right is the viewer's left. */
const pads = [
  { start: 4.4, to: { x: -42, y: -104 }, sag: 30 },
  { start: 6.2, to: { x: 60, y: -4 }, sag: 50 },
];

export const aed: Scene = {
  id: 'aed',
  seconds: 14,
  still: 8.6,
  captions: [
    {
      en: 'AED at hand? Switch it on and follow its voice',
      hi: 'AED पास हो तो चालू करें, उसकी बात मानें',
    },
    {
      from: 4.2,
      en: 'One pad on their upper right chest, one below the left armpit',
      hi: 'एक पैड उनकी दाईं छाती पर ऊपर, दूसरा बाईं बगल के नीचे',
    },
    { from: 9.5, en: 'Nobody touches them during the shock', hi: 'झटके के समय कोई उन्हें न छुए' },
  ],
  draw(t) {
    return (
      <ChestCloseUp person={bareChested}>
        {pads.map(({ start, to, sag }) => {
          const { x, y } = travel(t, machine, [start, to, 1.4]);
          return (
            <g key={start}>
              <Stroke
                d={`M${machine.x} ${machine.y}Q${mix(x, machine.x, 0.6)} ${y + sag} ${x} ${y}`}
                colour={palette.slate}
                width={4}
              />
              <At x={x} y={y}>
                <rect
                  x={-23}
                  y={-31}
                  width={46}
                  height={62}
                  rx={11}
                  fill={palette.white}
                  stroke={palette.green}
                  strokeWidth={4}
                />
                <Bolt colour={palette.green} />
              </At>
            </g>
          );
        })}
        <Aed {...machine} on={t > 1.6} />
        <LargeHand
          person={daughter}
          pointing
          curl={1}
          x={machine.x + 20}
          y={mix(170, -22, during(t, 0.6, 2, 1))}
          rotate={-90}
          scale={0.6}
        />
        <Waves t={t} x={machine.x} y={machine.y - 80} rotate={-90} scale={1.5 * pop(t, 1.9)} />
        <Forbidden x={-240} y={-220} since={t - 9.6}>
          <LargeHand person={daughter} y={32} rotate={-90} scale={0.5} />
        </Forbidden>
        <Bolt x={10} y={-56} colour={palette.cream} scale={2.2 * pop(t, 11.5, 13)} />
      </ChestCloseUp>
    );
  },
};

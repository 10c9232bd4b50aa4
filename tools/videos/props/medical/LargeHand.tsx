import { At, palette, type Placement, Stroke, through } from '../../drawing';
import type { Person } from '../../figure';
import { mixPoints, type Point } from '../../motion';

interface Props extends Placement {
  person: Person;
  /** 1 folds the fingers at the knuckles. */
  curl?: number;
  /** Keeps the index finger straight while the others fold. */
  pointing?: boolean;
  palmUp?: boolean;
}

const KNUCKLES = 66;

export const indexTip: Point = { x: 138, y: -33 };
const tips: Point[] = [indexTip, { x: 146, y: -9 }, { x: 138, y: 14 }, { x: 118, y: 36 }];

/** A hand for close-ups. It points right, and its origin is the wrist. */
export function LargeHand({ person, curl = 0, pointing, palmUp, ...at }: Props) {
  const { skin, skinShade, sleeve, bindi } = person;
  const fingers = tips.map((tip, index) => {
    const knuckle = { x: KNUCKLES, y: index * 18.5 - 27 };
    return { knuckle, tip: mixPoints(tip, knuckle, pointing && index === 0 ? 0 : curl * 0.66) };
  });
  const bones = `${fingers.map(({ knuckle, tip }) => through(knuckle, tip)).join('')}M12 -16L38 -46L64 -60`;
  const palm = 'M-300 -30L-14 -15L30 -32L66 -27V28Q20 32 -14 15L-300 30Z';
  return (
    <At {...at}>
      <Stroke d={bones + palm} colour={skinShade} width={22} />
      <Stroke d={bones} colour={skin} width={17} />
      <Stroke d={palm} colour={skin} fill={skin} width={17} />
      {palmUp ? (
        <Stroke d="M6 2Q34 0 44 -26M50 30Q54 4 64 -12" colour={skinShade} width={2.5} />
      ) : (
        curl < 0.5 &&
        fingers.map(({ tip }) => (
          <ellipse
            key={tip.y}
            cx={tip.x - 1}
            cy={tip.y}
            rx={6.5}
            ry={5}
            fill={palette.blush}
            opacity={0.6}
          />
        ))
      )}
      {bindi && <Stroke d="M-44 -27V27M-54 -28V28" colour={palette.marigold} width={6} />}
      <rect x={-1200} y={-46} width={910} height={92} rx={8} fill={sleeve} />
    </At>
  );
}

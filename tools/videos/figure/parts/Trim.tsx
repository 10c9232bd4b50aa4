import { palette, spread, Stroke } from '../../drawing';
import type { Body } from '../body';
import { sew } from '../tailoring';

/** What tells one outfit from another: a placket, a dupatta, a pallu, a stethoscope. */
export function Trim({ body }: { body: Body }) {
  const { outfit, trim, bottom, skinShade } = body.person;
  switch (outfit) {
    case 'kurta':
      return <Stroke d={sew(body, [0, 4], [0, 40])} colour={trim} width={3} />;
    case 'shirt':
      return (
        <Stroke
          d={
            sew(body, [-80, -12], [-16, 2], [0, -2], [16, 2], [80, -12]) +
            sew(body, [0, 0], [0, 100])
          }
          colour={trim}
          width={3}
        />
      );
    case 'kameez': {
      const half = (side: number) =>
        sew(
          body,
          [side * 28, 116],
          [side * 34, 30],
          [side * 40, 0],
          [side * 75, -8],
          [side * 130, -5],
        );
      return <Stroke d={half(-1) + half(1)} colour={trim} width={12} />;
    }
    case 'sari': {
      const pleat = (drop: number) =>
        sew(
          body,
          [130, 52 + drop],
          [80, 40 + drop],
          [40, 18 + drop],
          [5, drop + 1],
          [-50, drop - 11],
          [-130, drop - 11],
          [-230, 52 + drop],
        );
      return (
        <>
          <Stroke d={spread(3, 66, 19).map(pleat).join('')} colour={bottom} width={7} />
          <Stroke d={pleat(17) + pleat(33) + pleat(49)} colour={palette.amber} width={1.6} />
          <Stroke d={pleat(0)} colour={trim} width={5} />
        </>
      );
    }
    case 'coat':
      return (
        <>
          <Stroke d={sew(body, [0, 4], [0, 104])} colour={bottom} width={11} />
          <Stroke
            d={
              sew(body, [-60, -11], [-34, 10], [-32, 38]) + sew(body, [60, -11], [34, 10], [32, 44])
            }
            colour={trim}
            width={3}
          />
          <Stroke d={sew(body, [-32, 40])} colour={palette.steel} width={10} />
        </>
      );
    case 'bare': {
      const half = (side: number) =>
        sew(body, [side * 12, -1], [side * 48, -3]) +
        sew(body, [side * 14, 35], [side * 34, 39], [side * 56, 34]);
      return (
        <Stroke d={half(-1) + half(1) + sew(body, [0, 76], [0, 78])} colour={skinShade} width={2} />
      );
    }
  }
}

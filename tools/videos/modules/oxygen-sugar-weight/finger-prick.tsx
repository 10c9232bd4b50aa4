import { At, palette, Stroke } from '../../drawing';
import { father } from '../../figure';
import { Badge, Drop } from '../../marks';
import { during, ease, type Point, pop, travel } from '../../motion';
import { indexTip, LargeHand } from '../../props';
import type { Scene } from '../../scene';
import { Backdrop, HandWashing } from '../../sets';
import { Glucometer } from './Glucometer';

/** The side of the fingertip, which hurts less than the pad. */
const site: Point = { x: indexTip.x - 3, y: indexTip.y - 10 };
const WASHED = 3.5;

export const fingerPrick: Scene = {
  id: 'glucometer',
  seconds: 13,
  still: 6.9,
  captions: [
    { en: 'Wash and dry the hands', hi: 'हाथ धोकर सुखा लें' },
    { from: WASHED, en: 'Prick the side of the fingertip', hi: 'उँगली के पोर के किनारे सुई लगाएँ' },
    { from: 8, en: 'Touch the strip to the drop', hi: 'स्ट्रिप को खून की बूँद से छुआएँ' },
  ],
  draw(t) {
    if (t < WASHED) return <HandWashing t={t} person={father} />;
    const pen = travel(
      t,
      { x: 230, y: -190 },
      [3.8, site, 1.3],
      [5.9, { x: site.x + 16, y: site.y - 26 }, 0.5],
      [7.3, { x: 290, y: -240 }],
    );
    const meter = travel(t, { x: site.x, y: -220 }, [8, { x: site.x, y: site.y - 7 }, 1.3]);
    return (
      <Backdrop>
        <At x={-215} y={-40} scale={1.8}>
          <LargeHand person={father} palmUp pointing curl={0.8} />
          <Drop x={site.x} y={site.y - 5} colour={palette.red} scale={0.75 * during(t, 6.1, 9.4)} />
          <At {...pen} rotate={30}>
            <Stroke
              d={`M0 -90V${-118 + 10 * ease(t, 5.4, 0.15)}`}
              colour={palette.marigold}
              width={11}
            />
            <Stroke d="M0 -7V-30" colour={palette.steel} width={14} />
            <Stroke d="M0 -32V-92" colour={palette.indigo} width={23} />
          </At>
          <Glucometer {...meter} wet={t > 9.6} sugar={t > 10.6 ? 116 : undefined} />
        </At>
        <Badge kind="tick" x={160} y={-280} scale={1.3 * pop(t, 11)} />
      </Backdrop>
    );
  },
};

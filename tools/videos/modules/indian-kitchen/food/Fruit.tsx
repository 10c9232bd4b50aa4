import { arc, At, palette, type Placement, spread, Stroke, through } from '../../../drawing';
import { cos, sin } from '../../../motion';

const kinds = {
  orange: { peel: '#EE8A2B', flesh: '#F8B85C' },
  lemon: { peel: '#EBC92F', flesh: '#F8E88C' },
  guava: { peel: '#9CC45A', flesh: palette.coral },
  tomato: { peel: '#D9503C', flesh: palette.coral },
  cucumber: { peel: palette.green, flesh: palette.mint },
};

export function Fruit({
  kind,
  cut,
  ...at
}: Placement & { kind: keyof typeof kinds; cut?: boolean }) {
  const { peel, flesh } = kinds[kind];
  const [inner, outer] = kind === 'orange' || kind === 'lemon' ? [0, 25] : [11, 14];
  const spokes = spread(0, 315, 8).map(
    (angle) =>
      `M${inner * cos(angle)} ${inner * sin(angle)}L${outer * cos(angle)} ${outer * sin(angle)}`,
  );
  return (
    <At {...at}>
      <circle r={30} fill={peel} />
      {cut ? (
        <>
          <circle r={25} fill={flesh} />
          <Stroke d={spokes.join('')} colour={palette.white} width={2.6} />
        </>
      ) : (
        <>
          <Stroke d={through(...arc(21, 290, 330))} colour={palette.cream} width={4} />
          <path d="M0 -28Q4 -48 26 -42Q20 -24 0 -28" fill={palette.green} />
        </>
      )}
    </At>
  );
}

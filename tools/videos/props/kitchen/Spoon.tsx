import { At, palette, type Placement, Stroke } from '../../drawing';

interface Props extends Placement {
  filling?: string;
  /** How high the filling stands above the rim. */
  heap?: number;
}

/** Seen from the side, with its bowl at the origin and its handle to the left. */
export function Spoon({ filling = palette.white, heap = 0, ...at }: Props) {
  return (
    <At {...at}>
      {heap > 0 && (
        <Stroke
          d={`M-14 0C-6 ${-heap} 6 ${-heap} 14 0`}
          colour={palette.steel}
          fill={filling}
          width={0.6}
        />
      )}
      <Stroke
        d="M-14 1H14Q12 10 0 10T-14 1L-58 -7Z"
        colour={palette.steel}
        fill={palette.steel}
        width={3.5}
      />
    </At>
  );
}

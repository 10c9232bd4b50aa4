import { palette, Stroke, through } from '../drawing';
import { mixPoints, type Point } from '../motion';

interface Props {
  from: Point;
  to: Point;
  /** How much of it is drawn, from 0 to 1. */
  drawn: number;
  colour?: string;
  width?: number;
}

/** A dotted line that shows what is level with what. */
export function Guide({ from, to, drawn, colour = palette.red, width = 3.5 }: Props) {
  if (drawn <= 0) return null;
  return (
    <Stroke
      d={through(from, mixPoints(from, to, drawn))}
      colour={colour}
      width={width}
      dash={`${width} ${2.2 * width}`}
    />
  );
}

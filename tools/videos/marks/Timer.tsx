import { arc, At, Digits, palette, type Placement, Stroke, through } from '../drawing';

interface Props extends Placement {
  minutes: number;
  /** How much of the time has gone, from 0 to 1. */
  gone: number;
}

/** A stopwatch that fills as so many minutes pass. */
export function Timer({ minutes, gone, ...at }: Props) {
  return (
    <At {...at}>
      <Stroke d="M0 -48V-60M-10 -61H10M36 -37L42 -43" colour={palette.teal} width={8} />
      <circle r={48} fill={palette.white} stroke={palette.teal} strokeWidth={6} />
      <path d={`${through(...arc(41, 0, 360 * gone))}L0 0Z`} fill={palette.aqua} />
      <Digits size={24} value={`${minutes}:00`} />
    </At>
  );
}

interface Props {
  d: string;
  colour: string;
  width: number;
  fill?: string;
  dash?: string;
  /** Cuts the ends square, as at a cuff or a hem. */
  square?: boolean;
}

/** The thick round-capped line that nearly everything is drawn with. */
export function Stroke({ d, colour, width, fill = 'none', dash, square }: Props) {
  return (
    <path
      d={d}
      fill={fill}
      stroke={colour}
      strokeWidth={width}
      strokeDasharray={dash}
      strokeLinecap={square ? 'butt' : 'round'}
      strokeLinejoin="round"
    />
  );
}

import { At, palette, type Placement, spread, Stroke } from '../../../drawing';

export function Coriander(at: Placement) {
  return (
    <At {...at}>
      {spread(-36, 36, 4).map((lean) => (
        <At key={lean} rotate={lean}>
          <Stroke d="M0 0V-76" colour={palette.green} width={3} />
          <Stroke
            d="M0 -72l-10 -9M0 -72v-19M0 -72l10 -9M0 -48l8 -6"
            colour={palette.leaf}
            width={11}
          />
        </At>
      ))}
    </At>
  );
}

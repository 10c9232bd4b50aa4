import { At, palette, type Placement, Stroke } from '../../drawing';

export function Lungs(at: Placement) {
  return [false, true].map((flip) => (
    <At key={String(flip)} {...at} flip={flip}>
      <path d="M9 -18C12 -34 40 -14 41 24C41 38 9 32 9 16Z" fill={palette.coral} />
      <Stroke d="M0 -40V-12L22 4M15 -1L19 16" colour={palette.slate} width={5} />
    </At>
  ));
}

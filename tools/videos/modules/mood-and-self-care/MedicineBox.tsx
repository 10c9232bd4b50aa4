import { At, palette, type Placement, Stroke } from '../../drawing';
import { clamp, mix } from '../../motion';
import { Strip } from '../../props';

/** A box of medicines whose lid is so far `shut`, and its padlock so far `locked`. */
export function MedicineBox({ shut, locked, ...at }: Placement & { shut: number; locked: number }) {
  return (
    <At {...at}>
      <Strip x={-14} y={mix(-56, -30, shut)} scale={0.65} rotate={-8} />
      <Strip x={20} y={mix(-50, -30, shut)} scale={0.65} rotate={10} colour={palette.marigold} />
      <rect x={-50} y={-58} width={100} height={58} rx={8} fill={palette.teal} />
      <At x={48} y={-60} rotate={70 * (1 - shut)}>
        <Stroke d="M0 0H-96" colour={palette.slate} width={12} />
      </At>
      <At y={-34} scale={clamp(3 * locked)}>
        <Stroke
          d={`M-9 0V${mix(-24, -14, locked)}a9 9 0 0 1 18 0v8`}
          colour={palette.silver}
          width={5}
        />
        <rect x={-16} y={-8} width={32} height={28} rx={6} fill={palette.marigold} />
        <Stroke d="M0 2V10" colour={palette.ink} width={5} />
      </At>
    </At>
  );
}

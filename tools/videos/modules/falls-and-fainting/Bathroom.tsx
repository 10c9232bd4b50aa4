import { At, palette, spread, Stroke } from '../../drawing';
import { ease, pop } from '../../motion';
import { Bucket, Sun, Table } from '../../props';

export const GRAB_BAR_HEIGHT = 178;

const tiles = [
  ...spread(-200, 200, 9).map((x) => `M${x} -232V-32`),
  ...spread(-182, -82, 3).map((y) => `M-250 ${y}H250`),
];

/** A wet, bare bathroom that is made safe, one thing at a time. */
export function Bathroom({ t }: { t: number }) {
  return (
    <>
      <rect x={-250} y={-232} width={500} height={200} rx={6} fill={palette.white} />
      <Stroke d={tiles.join('')} colour={palette.wall} width={3} />
      <Stroke d="M226 -140H204V-128M214 -140V-152M207 -153H221" colour={palette.steel} width={8} />
      <Bucket x={204} y={-104} />
      <At x={20} y={4} scale={1 - ease(t, 0.8, 1)}>
        <Stroke d="M-70 -6H40M-30 6H80M110 -4H120" colour={palette.aqua} width={16} />
      </At>
      <At x={-20} y={3} scale={pop(t, 1.8)}>
        <rect x={-100} y={-15} width={200} height={30} rx={12} fill={palette.leaf} />
        <Stroke d="M-84 -5H88M-78 6H88" colour={palette.mint} width={4} dash="0 13" />
      </At>
      <At y={-GRAB_BAR_HEIGHT} scale={pop(t, 2.7)}>
        <Stroke d="M-120 0h0M120 0h0" colour={palette.amber} width={26} />
        <Stroke d="M-120 0H120" colour={palette.marigold} width={12} />
      </At>
      <At x={170} y={-290} scale={pop(t, 3.6)}>
        <circle r={50} fill={palette.cream} />
        <Sun scale={1.1} />
        <rect x={-13} y={17} width={26} height={24} rx={5} fill={palette.slate} />
      </At>
      <At x={122} scale={pop(t, 4.4)}>
        <Table height={66} length={52} />
      </At>
    </>
  );
}

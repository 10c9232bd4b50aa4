import { palette, type Placement, Stroke } from '../../../drawing';
import { Packet } from './Packet';

export function Namkeen(at: Placement) {
  return (
    <Packet {...at} colour={palette.rose}>
      <Stroke
        d="M-19 0l9 -12M-10 2l3 -20M-3 -6l12 -13M2 0l14 -10M-14 -8l22 -1M10 -14l9 14"
        colour={palette.marigold}
        width={4.5}
      />
      <path d="M-25 0H25A25 22 0 0 1 -25 0" fill={palette.teal} />
    </Packet>
  );
}

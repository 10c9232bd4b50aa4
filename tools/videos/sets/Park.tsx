import type { ReactNode } from 'react';
import { At, palette, Stroke } from '../drawing';
import { Cloud, Tree } from '../props';
import { Room } from './Room';

/** A level path. The trees slide by as the camera follows someone who has `walked` so far. */
export function Park({ walked, children }: { walked: number; children: ReactNode }) {
  return (
    <Room>
      <Cloud x={220 - walked * 0.1} y={-325} scale={0.8} colour={palette.white} />
      <At x={-walked * 0.6} y={-26}>
        {[-310, 300, 910].map((x) => (
          <At key={x} x={x}>
            <Tree scale={0.92} />
            <Cloud x={80} y={-16} colour={palette.leaf} scale={0.8} />
          </At>
        ))}
      </At>
      <rect x={-500} y={-14} width={1000} height={44} fill={palette.sand} />
      <At x={-walked % 120}>
        <Stroke d="M-600 30H700" colour={palette.leaf} width={9} dash="0 8 0 112" />
      </At>
      {children}
    </Room>
  );
}

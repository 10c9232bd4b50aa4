import type { ReactNode } from 'react';

export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  rotate?: number;
  flip?: boolean;
  opacity?: number;
}

/** Places a drawing that was made around its own origin. */
export function At(props: Placement & { children: ReactNode }) {
  const { x = 0, y = 0, scale = 1, rotate = 0, flip = false, opacity = 1, children } = props;
  if (scale < 0.01 || opacity < 0.01) return null;
  const size = `scale(${flip ? -scale : scale} ${scale})`;
  return (
    <g transform={`translate(${x} ${y}) rotate(${rotate}) ${size}`} opacity={opacity}>
      {children}
    </g>
  );
}

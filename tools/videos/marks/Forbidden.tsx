import type { ReactNode } from 'react';
import { At } from '../drawing';
import { type Point, pop } from '../motion';
import { Badge } from './Badge';
import { Inset } from './Inset';

interface Props extends Point {
  /** Seconds since it appeared. */
  since: number;
  children: ReactNode;
}

/** Shows a thing, then crosses it out. */
export function Forbidden({ since, children, ...at }: Props) {
  return (
    <At {...at} scale={pop(since, 0)}>
      <Inset>{children}</Inset>
      <Badge kind="cross" x={44} y={42} scale={pop(since, 0.7)} />
    </At>
  );
}

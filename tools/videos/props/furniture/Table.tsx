import { palette, Stroke } from '../../drawing';
import type { Vec } from '../../motion';
import { frameAt, type Standing } from './frame';

interface Props extends Standing {
  height: number;
  length: number;
  width?: number;
}

/** Four legs and a top. A low one is a stool. */
export function Table({ height, length, width = 64, ...where }: Props) {
  const line = frameAt(where);
  const level = 5 - height;
  const corners: Vec[] = [
    [-length / 2, level, -width / 2],
    [length / 2, level, -width / 2],
    [length / 2, level, width / 2],
    [-length / 2, level, width / 2],
  ];
  const legs = corners.map(([x, y, z]) => line([x * 0.9, y, z * 0.9], [x * 0.94, -4, z * 0.94]));
  return (
    <>
      <Stroke d={legs.join('')} colour={palette.darkWood} width={9} />
      <Stroke d={`${line(...corners)}Z`} colour={palette.wood} fill={palette.wood} width={10} />
    </>
  );
}

import { palette, Stroke } from '../../drawing';
import { frameAt, type Standing } from './frame';
import { Table } from './Table';

/** Fits a `seated` figure that has the same blocking. A wide one is a bench. */
export function Chair({ width = 72, ...where }: Standing & { width?: number }) {
  const line = frameAt(where);
  const side = width / 2;
  const posts = [-side, side].map((z) => line([-31, -68, z], [-33, -176, z]));
  const slats = [-170, -142, -114].map((y) => line([-33, y, -side], [-33, y, side]));
  return (
    <>
      <Stroke d={[...posts, ...slats].join('')} colour={palette.wood} width={10} />
      <Table {...where} height={71} length={70} width={width} />
    </>
  );
}

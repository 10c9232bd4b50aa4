import { arc, At, palette, wrap } from '../../drawing';
import { cos, project, sin } from '../../motion';
import type { Body } from '../body';
import { Face } from './Face';
import { HEAD, viewOf } from './globe';
import { Hair } from './Hair';

export function Head({ body }: { body: Body }) {
  const { person } = body;
  const view = viewOf(body.gaze);
  const jaw = arc(person.build === 'broad' ? 19 : 17, 0, 360, { x: 8 * sin(view.yaw), y: 13 });
  const ears = [-92, 92].filter((ear) => cos(ear + view.yaw) > -0.25);
  return (
    <At {...project(body.head)} rotate={view.roll}>
      {person.hairstyle === 'bun' && (
        <circle cx={-31 * sin(view.yaw)} cy={4} r={13} fill={person.hair} />
      )}
      <path d={wrap([...arc(HEAD), ...jaw])} fill={person.skin} />
      <Hair person={person} view={view} />
      {ears.map((ear) => (
        <At key={ear} x={(HEAD + 1) * sin(ear + view.yaw)} y={5}>
          <ellipse rx={3.6} ry={5.4} fill={person.skinShade} />
          {person.bindi && <circle cy={8} r={2.8} fill={palette.marigold} />}
        </At>
      ))}
      <Face body={body} view={view} />
    </At>
  );
}

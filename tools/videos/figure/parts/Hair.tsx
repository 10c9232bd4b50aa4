import { arc, spread, Stroke, through } from '../../drawing';
import { cos, mix, shortestTurn, sin } from '../../motion';
import type { Person } from '../cast';
import { HEAD, onGlobe, type View } from './globe';

/** The latitude where hair begins, every 20 degrees from the brow round to the nape. */
const hairlines = {
  receding: [56, 58, 54, 34, 2, 0, -22, -34, -38, -40],
  short: [35, 36, 38, 28, -4, 0, -24, -38, -42, -44],
  plait: [48, 36, 26, 13, 0, -14, -40, -52, -56, -58],
  bun: [50, 39, 29, 16, 2, -8, -30, -42, -46, -48],
};

export function Hair({ person, view }: { person: Person; view: View }) {
  const radius = HEAD + 2;
  const latitudeAt = (across: number) => {
    const step = Math.abs(shortestTurn(across - view.yaw)) / 20;
    const [from = 0, to = from] = hairlines[person.hairstyle].slice(Math.floor(step));
    return mix(from, to, step % 1);
  };
  const hairline = spread(-90, 90, 37).map((across) => {
    const latitude = latitudeAt(across);
    return onGlobe(view, across - view.yaw, -radius * sin(latitude), radius * cos(latitude));
  });
  const crown = arc(radius, 90 - latitudeAt(90), latitudeAt(-90) - 90);
  return (
    <>
      <Stroke
        d={`${through(...hairline, ...crown)}Z`}
        colour={person.hair}
        fill={person.hair}
        width={2}
      />
      {person.hairstyle === 'short' && (
        <ellipse cx={10 * sin(view.yaw)} cy={-25} rx={19} ry={9} fill={person.hair} />
      )}
    </>
  );
}

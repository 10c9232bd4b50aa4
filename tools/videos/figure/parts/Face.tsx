import { use } from 'react';
import { At, palette, spread, Stroke, through } from '../../drawing';
import { cos } from '../../motion';
import type { Body } from '../body';
import { SceneTime } from '../scene-time';
import { inView, onGlobe, type View } from './globe';

const EYES = [-27, 27];
const LIPS = '#5E2420';
const WHISKERS = '#5F686A';

export function Face({ body: { person, pose }, view }: { body: Body; view: View }) {
  const blinking = use(SceneTime) % person.blinkEvery > person.blinkEvery - 0.12;
  const wincing = pose.eyes < 0.3 && pose.worry > 0.7;
  const at = (longitude: number, down: number, radius?: number) =>
    onGlobe(view, longitude, down, radius);
  // A stroke pulls down one side of the face only.
  const sag = (longitude: number) => pose.droop * Math.max(0, longitude / 20) ** 1.5;
  const lip = (open: number) =>
    spread(-20, 20, 9).map((longitude) => {
      const middle = 1 - (longitude / 20) ** 2;
      return at(
        longitude,
        (person.moustache ? 20.5 : 18) +
          pose.smile * (3.6 * middle - 2) +
          open * Math.sqrt(middle) +
          7 * sag(longitude),
        21 - 7 * pose.mouth * cos(view.yaw) ** 2,
      );
    });
  const lips = through(...lip(-pose.mouth), ...lip(5.5 * pose.mouth).reverse());

  return (
    <>
      {EYES.filter((eye) => inView(view, eye)).map((eye) => (
        <g key={eye}>
          <At {...at(eye, 1.5 * sag(eye))}>
            {blinking || pose.eyes < 0.3 ? (
              <Stroke
                d={
                  wincing ? `M${eye / 8} -2.5L${-eye / 9} 0.5L${eye / 8} 2.5` : 'M-3.5 0Q0 3 3.5 0'
                }
                colour={palette.ink}
                width={1.7}
              />
            ) : (
              <ellipse rx={2.5} ry={3.1 * pose.eyes - 0.7 * sag(eye)} fill={palette.ink} />
            )}
            {person.glasses && (
              <ellipse
                rx={4 + 4 * cos(eye + view.yaw)}
                ry={6.5}
                fill="none"
                stroke={palette.slate}
                strokeWidth={1.1}
              />
            )}
          </At>
          <Stroke
            d={through(
              at(eye * 0.6, -8 - 2.6 * pose.worry),
              at(eye, -9.2 + sag(eye)),
              at(eye * 1.45, -8 + pose.worry + 2 * sag(eye)),
            )}
            colour={person.moustache ? WHISKERS : person.hair}
            width={2.2}
          />
        </g>
      ))}
      {cos(view.yaw) > 0 && (
        <>
          <Stroke d={`${lips}Z`} colour={LIPS} fill={LIPS} width={2} />
          <Stroke
            d={through(at(0, 2, 25), at(0, 7.5, 29.5), at(0, 8.5, 26))}
            colour={person.skin}
            width={6}
          />
          <Stroke
            d={through(at(-7, 9, 26), at(0, 10.2, 28), at(7, 9, 27))}
            colour={person.skinShade}
            width={2.2}
          />
          {person.moustache && (
            <Stroke
              d={`${through(at(-22, 16), at(-14, 13.6), at(-4, 12.8), at(4, 12.8), at(14, 13.6 + 2 * sag(20)), at(22, 16 + 5 * sag(20)), at(0, 15))}Z`}
              colour={WHISKERS}
              fill={WHISKERS}
              width={1.8}
            />
          )}
          {person.bindi && (
            <Stroke d={through(at(0, -9, 24), at(0, -9, 24))} colour="#9C2236" width={3.6} />
          )}
        </>
      )}
    </>
  );
}

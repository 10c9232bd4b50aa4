import { bearing, clamp, cos, dot, type Point, project, sin, towardsCamera } from '../../motion';
import type { Axes } from '../axes';

export const HEAD = 27;

/** How the head is turned from facing the viewer, in degrees: to the right, and chin down. */
export interface View {
  yaw: number;
  pitch: number;
}

/** Features sit on the head as on a globe, so one face serves from the front round to the side. */
export function onGlobe({ yaw, pitch }: View, longitude: number, down: number, radius = 23): Point {
  return {
    x: radius * sin(clamp(longitude + yaw, -90, 90)),
    y: down + (16 - Math.abs(down) / 2) * sin(pitch) * Math.max(0, cos(longitude + yaw)),
  };
}

export const inView = ({ yaw }: View, longitude: number) => cos(longitude + yaw) > 0.28;

export function viewOf({ forward, up }: Axes): View & { roll: number } {
  const roll = bearing(project(up)) + 90;
  const across = dot(forward, [cos(roll), sin(roll), 0]);
  const yaw = bearing({ x: dot(forward, towardsCamera), y: across });
  // A face in profile is turned a little to the viewer, as an actor's is, so that it can be read.
  return { roll, yaw: yaw - 20 * sin(yaw), pitch: 70 * up[2] };
}

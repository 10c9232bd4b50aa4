import type { Scene } from '../scene';

export const WIDTH = 960;
export const HEIGHT = 540;

/** Captions have the top of the frame to themselves, away from the action and a player's controls. */
export const BAND_HEIGHT = 124;

/** A compression at 110 a minute is exactly 12 frames, so picture and click never drift apart. */
export const FPS = 22;

export const frameCount = (scene: Scene) => Math.round(scene.seconds * FPS);

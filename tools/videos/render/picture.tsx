import { renderToStaticMarkup } from 'react-dom/server';
import type { ReactNode } from 'react';
import { SceneTime } from '../figure';
import type { Scene } from '../scene';
import { BAND_HEIGHT, HEIGHT } from './format';

/** Every picture shows the stage from this far above the floor to a little below it. */
const STAGE = { top: -362, height: HEIGHT - BAND_HEIGHT };

/** A scene in motion. Stills are drawn without this, so nobody is caught blinking. */
export const moment = (scene: Scene, t: number) => <SceneTime value={t}>{scene.draw(t)}</SceneTime>;

/** A drawing as SVG. A wider picture shows more of the room at the sides. */
export function picture(drawing: ReactNode, width: number, height: number) {
  const shown = (STAGE.height * width) / height;
  const markup = renderToStaticMarkup(
    <svg
      xmlns="http://www.w3.org/2000/svg"
      width={width}
      height={height}
      viewBox={`${-shown / 2} ${STAGE.top} ${shown} ${STAGE.height}`}
    >
      {drawing}
    </svg>,
  );
  return Buffer.from(markup);
}

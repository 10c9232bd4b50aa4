import { createContext } from 'react';

/** Seconds into the scene, for what people do without being directed, such as blinking. */
export const SceneTime = createContext(0);

import { createContext } from 'react';

/** True within a tab that was mounted in advance, until the user first opens it. */
export const PreloadedContext = createContext(false);

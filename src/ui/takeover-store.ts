import { createContext } from 'react';
import { create } from 'zustand';

/** True while a `Takeover` is up. Sheets stand aside for it, so that none can open over it. */
export const useTakenOver = create<boolean>(() => false);

/** True for the descendants of a `Takeover`. */
export const InTakeoverContext = createContext(false);

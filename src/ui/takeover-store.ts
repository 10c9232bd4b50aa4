import { create } from 'zustand';

/** True while a `Takeover` is up. Sheets stand aside for it, so that none can open over it. */
export const useTakenOver = create<boolean>(() => false);

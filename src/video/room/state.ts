import type { RefusalCode } from '@dilasa/core/api';
import { createStore } from 'zustand';
import type { DeviceProblem, Tracks } from './devices';

/** Why someone is outside the room. */
export type Absence =
  | { cause: 'left' }
  | { cause: 'no_microphone'; problem: DeviceProblem }
  | { cause: 'turned_away'; code: RefusalCode };

export interface CallState {
  phase: 'asking' | 'entering' | 'waiting' | 'linking' | 'talking' | 'stalled';
  absence: Absence | null;
  ours: Tracks;
  theirs: Tracks;
  isMuted: boolean;
  wantsCamera: boolean;
  cameraProblem: DeviceProblem | null;
  theirDevices: { isMuted: boolean; hasCamera: boolean };
}

export const createCallStore = () =>
  createStore<CallState>(() => ({
    phase: 'asking',
    absence: null,
    ours: {},
    theirs: {},
    isMuted: false,
    wantsCamera: true,
    cameraProblem: null,
    theirDevices: { isMuted: false, hasCamera: false },
  }));

export type CallStore = ReturnType<typeof createCallStore>;

import type { Language } from '@dilasa/core/people';
import type { ReactNode } from 'react';

/** At most two lines in each language. It stays up until the next one starts. */
export type Caption = Record<Language, string> & { from?: number };

export interface Scene {
  /** Names the still, which lessons use as a step's picture. */
  id: string;
  seconds: number;
  /** The moment that tells the scene best in one picture. */
  still: number;
  captions: [Caption, ...Caption[]];
  /** Sounds the CPR beat through the scene, from its first frame. */
  beat?: boolean;
  /** The picture, `t` seconds into the scene. */
  draw(t: number): ReactNode;
}

export interface Video {
  slug: string;
  title: Record<Language, string>;
  /** The scene whose still is the poster. */
  poster: Scene;
  scenes: Scene[];
}

import type { ComponentType } from 'react';

export interface VideoRoomProps {
  /** Admits its holder to one call's room, once. */
  ticket: string;
  /** Goes back to the app. The page in a phone's in-app browser has none to go back to. */
  onExit?: () => void;
}

/** The way into a video call. */
export interface VideoRoom {
  /** The person is in the call for as long as this is mounted, or it hands the call on. */
  Room: ComponentType<VideoRoomProps>;
}

import type { Notification } from '@dilasa/core/notifications';

/** Delivers notifications by a road other than the app's own socket. */
export interface PushGateway {
  /** Ties this phone to the signed-in person. Called with the bearer token of each session. */
  register(token: string): Promise<void>;
  /** Returns a function that stops listening. */
  onMessage(listener: (notification: Notification) => void): () => void;
}

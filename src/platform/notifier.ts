import type { PermissionResponse } from 'expo';

export interface SystemNotification {
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  href: string;
}

/** Notifications that the operating system shows while the app is in the background. */
export interface Notifier {
  isSupported: boolean;
  getPermission(): Promise<PermissionResponse>;
  requestPermission(): Promise<PermissionResponse>;
  /** Shows nothing without permission. */
  show(notification: SystemNotification): Promise<void>;
  /** Returns a function that stops listening. */
  onOpen(listener: (href: string) => void): () => void;
}

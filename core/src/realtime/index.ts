import type { Alert } from '../alerts';
import type { Incident } from '../incidents';
import type { Notification } from '../notifications';

/** A part of a patient's record that open screens refetch when it changes. */
export type Topic =
  | 'patient'
  | 'readings'
  | 'ecg'
  | 'alerts'
  | 'training'
  | 'plan'
  | 'prescriptions'
  | 'orders'
  | 'escalations'
  | 'appointments';

/** What the server emits over Socket.IO. */
export interface ServerEvents {
  'alert:new': (alert: Alert) => void;
  'incident:update': (incident: Incident) => void;
  'notification:new': (notification: Notification) => void;
  'record:change': (change: { patientId: string; topic: Topic }) => void;
}

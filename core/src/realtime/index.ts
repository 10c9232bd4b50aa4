import type { Alert } from '../alerts';
import type { Refusal } from '../api';
import type { Message, NewMessage } from '../chat';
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
  | 'thread'
  | 'messages'
  | 'appointments';

/** What the server emits over Socket.IO. */
export interface ServerEvents {
  'alert:new': (alert: Alert) => void;
  'chat:message': (message: Message) => void;
  'incident:update': (incident: Incident) => void;
  'notification:new': (notification: Notification) => void;
  'record:change': (change: { patientId: string; topic: Topic }) => void;
}

/** What a client emits. Each is acknowledged with the entity, or with a refusal. */
export interface ClientEvents {
  'chat:send': (message: NewMessage, acknowledge: (answer: Message | Refusal) => void) => void;
}

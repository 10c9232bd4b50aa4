import type { Appointment, AppointmentEvent } from '../appointments';
import type { Escalation } from '../escalations';
import type { IncidentTrigger } from '../incidents';
import type { Direction, Severity, Vital } from '../readings';

interface AboutPatient {
  patientId: string;
  patientName: string;
}

interface OffRangeNotice extends AboutPatient {
  kind: 'off_range';
  alertId: string;
  vital: Vital;
  direction: Direction;
  severity: Severity;
  /** Null when the device was off its scale. */
  value: number | null;
  diastolic: number | null;
  /** Kilograms, when the cause is a rapid gain of weight. */
  gain: number | null;
  /** A critical alert that is still unacknowledged. */
  reminder: boolean;
}

interface SosNotice extends AboutPatient {
  kind: 'sos';
  incidentId: string;
  trigger: IncidentTrigger;
  patientPhone: string;
  /** A page: no care manager has answered the latest call for help. */
  reminder: boolean;
}

interface EscalationNotice extends AboutPatient {
  kind: 'escalation';
  escalationId: string;
  cause: Escalation['cause'];
}

interface AppointmentNotice extends AboutPatient {
  kind: 'appointment';
  event: AppointmentEvent;
  appointment: Pick<Appointment, 'id' | 'kind' | 'startAt'>;
}

/** Facts, not sentences: the app and the SMS each word them in the recipient's language. */
export type NotificationPayload = OffRangeNotice | SosNotice | EscalationNotice | AppointmentNotice;

export interface Notification {
  id: string;
  createdAt: string;
  payload: NotificationPayload;
}

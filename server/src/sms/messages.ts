import type { Notification, NotificationPayload } from '@dilasa/core/notifications';
import type { Language } from '@dilasa/core/people';
import { PROGRAMME_TIME_ZONE } from '@dilasa/core/time';
import { SMS_TEMPLATES, type SmsTemplate } from './templates';

// One pass with a function, so that braces or `$&` in a name stay as typed.
const fill = (template: SmsTemplate, language: Language, values: Record<string, string>) => ({
  template,
  text: SMS_TEMPLATES[template][language].replace(
    /\{(\w+)\}/g,
    (slot, name: string) => values[name] ?? slot,
  ),
});

const timeOfDay = new Intl.DateTimeFormat('en-GB', {
  timeStyle: 'short',
  timeZone: PROGRAMME_TIME_ZONE,
});

export const signInCodeSms = (language: Language, code: string) =>
  fill('sign_in_code', language, { code });

function templateFor(payload: NotificationPayload): SmsTemplate {
  switch (payload.kind) {
    case 'sos':
      return payload.reminder ? 'sos_unanswered' : 'sos';
    case 'escalation':
      return payload.cause === 'by_hand' ? 'escalation' : 'plan_missed';
    case 'appointment':
      return payload.event === 'join_open' ? 'call_starting' : 'appointments_changed';
    case 'off_range':
      return payload.reminder ? 'critical_alert_reminder' : 'critical_alert';
  }
}

export const notificationSms = (
  language: Language,
  { payload, createdAt }: Notification,
  ambulance: string,
) =>
  fill(templateFor(payload), language, {
    name: payload.patientName,
    time: timeOfDay.format(new Date(createdAt)),
    ambulance,
    ...(payload.kind === 'sos' && { phone: payload.patientPhone }),
  });

import type { NotificationPayload } from '@dilasa/core/notifications';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { serverNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import type { SystemNotification } from '@/platform/notifier';
import { useVitalWording } from '@/readings/wording';
import { useUser } from '@/session/store';
import type { Glyph, Tone } from '@/ui';
import { appointmentHref, callHref, patientHref, planHref } from './links';

/** A notification in words, for a banner or for the system. */
export interface Notice extends SystemNotification {
  tone: Tone;
  icon: Glyph;
}

type Wording = Omit<Notice, 'id'>;
type PayloadOf<Kind> = Extract<NotificationPayload, { kind: Kind }>;

/** Words every kind of notification but an SOS, which rings the alarm instead. */
export function useNoticeWording() {
  const { t } = useTranslation();
  const { role } = useUser();
  const format = useFormat();
  const vitals = useVitalWording();

  function offRange(payload: PayloadOf<'off_range'>): Wording {
    const { patientId, patientName, vital, value, direction, severity, reminder } = payload;
    const measured = t('notifications.offRange', {
      vital: vitals.shortName(vital),
      value:
        value === null
          ? t(`readings.offScale.value.${direction}`)
          : vitals.withUnit({ ...payload, value }),
      standing: vitals.standing(payload),
    });
    const reading = payload.gain ? vitals.gain(payload.gain) : measured;
    return {
      title: patientName,
      body: reminder ? t('notifications.reminder', { reading }) : reading,
      href: patientHref(role, patientId),
      tone: severity,
      icon: severity === 'critical' ? TriangleAlert : Bell,
    };
  }

  const escalation = ({ patientId, patientName, cause }: PayloadOf<'escalation'>): Wording => ({
    title: patientName,
    body: t(`notifications.escalation.${cause}`),
    href: planHref(role, patientId),
    tone: 'warning',
    icon: Flag,
  });

  function appointment(payload: PayloadOf<'appointment'>): Wording {
    const { id, kind, startAt } = payload.appointment;
    const event = t(`appointments.event.${payload.event}`);
    return {
      title: role === 'patient' ? event : `${payload.patientName} · ${event}`,
      body: `${t(`appointments.kind.${kind}`)} · ${format.dayTime(startAt, serverNow())}`,
      href: payload.event === 'join_open' ? callHref(id) : appointmentHref(role, id),
      tone: role === 'care_manager' ? 'warning' : 'accent',
      icon: CalendarClock,
    };
  }

  return (id: string, payload: Exclude<NotificationPayload, { kind: 'sos' }>): Notice => {
    switch (payload.kind) {
      case 'off_range':
        return { id, ...offRange(payload) };
      case 'appointment':
        return { id, ...appointment(payload) };
      case 'escalation':
        return { id, ...escalation(payload) };
    }
  };
}

import type { NotificationPayload } from '@dilasa/core/notifications';
import Bell from 'lucide-react-native/icons/bell';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import type { SystemNotification } from '@/platform/notifier';
import { useVitalWording } from '@/readings/wording';
import { useUser } from '@/session/store';
import type { Glyph, Tone } from '@/ui';
import { patientHref } from './links';

/** A notification in words, for a banner or for the system. */
export interface Notice extends SystemNotification {
  tone: Tone;
  icon: Glyph;
}

/** Words every kind of notification but an SOS, which rings the alarm instead. */
export function useNoticeWording() {
  const { t } = useTranslation();
  const { role } = useUser();
  const vitals = useVitalWording();

  return (id: string, payload: Exclude<NotificationPayload, { kind: 'sos' }>): Notice => {
    const { patientId, patientName, vital, value, direction, severity, reminder } = payload;
    const reading = t('notifications.offRange', {
      vital: vitals.shortName(vital),
      value:
        value === null
          ? t(`readings.offScale.value.${direction}`)
          : vitals.withUnit({ ...payload, value }),
      standing: vitals.standing(payload),
    });
    return {
      id,
      title: patientName,
      body: reminder ? t('notifications.reminder', { reading }) : reading,
      href: patientHref(role, patientId),
      tone: severity,
      icon: severity === 'critical' ? TriangleAlert : Bell,
    };
  };
}

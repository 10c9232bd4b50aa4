import type { Alert, AlertGroup } from '@dilasa/core/alerts';
import type { Measurement } from '@dilasa/core/readings';
import { dayOf } from '@dilasa/core/time';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { useVitalWording } from '@/readings/wording';

type Naming = 'name' | 'shortName';

/** Puts alerts and their groups into words. */
export function useAlertWording() {
  const { t } = useTranslation();
  const format = useFormat();
  const vitals = useVitalWording();
  const now = useNow();

  const isToday = (moment: string) => dayOf(moment) === dayOf(now);
  const when = (moment: string) =>
    isToday(moment) ? format.time(moment) : `${format.date(moment)}, ${format.time(moment)}`;

  function reading(
    shown: Pick<Measurement, 'vital' | 'value' | 'diastolic'>,
    naming: Naming = 'shortName',
  ) {
    const needsUnit = shown.vital === 'spo2' || shown.vital === 'weight';
    return `${vitals[naming](shown.vital)} ${needsUnit ? vitals.withUnit(shown) : vitals.value(shown)}`;
  }

  function subject(
    { kind, vital, direction, value, diastolic }: Alert,
    naming: Naming = 'shortName',
  ) {
    if (!vital || !direction) return t(`alerts.kinds.${kind}`);
    if (value !== null) return reading({ vital, value, diastolic }, naming);
    return t(`alerts.offScale.${direction}`, { vital: vitals[naming](vital) });
  }

  function target({ vital, direction, target: ranges }: Alert) {
    if (!vital || Object.keys(ranges).length === 0) return undefined;
    return t('alerts.target', { target: vitals.target(vital, ranges, direction) });
  }

  function summary({ latest: { kind, vital, direction }, count, since }: AlertGroup) {
    if (!vital || !direction) return t(`alerts.kinds.${kind}`);
    return t(`alerts.summary.${direction}`, {
      count,
      vital: vitals.name(vital),
      since: isToday(since) ? format.time(since) : format.date(since),
    });
  }

  function facts({ latest, count }: AlertGroup) {
    const told = (alert: Alert) => ({ subject: subject(alert), when: when(alert.takenAt) });
    if (!latest.vital) return t('alerts.raised', told(latest));
    return [t('alerts.latest', { count, ...told(latest) }), target(latest)]
      .filter(Boolean)
      .join(' ');
  }

  return {
    /** `8:42 am`, or `5 Jan, 8:42 am` on another day */
    when,
    /** `BP 170/95`, `Oxygen 86%` */
    reading,
    /** A reading, `Sugar too high to measure` or `SOS raised` */
    subject,
    /** `BP 170/95, 9 min ago` */
    withAge: (alert: Alert) => `${subject(alert)}, ${format.ago(alert.takenAt, now)}`,
    /** `Blood pressure above range 3 times since 5 Jan` */
    summary,
    /** `Latest: BP 170/95, 8:42 am. Target up to 140/90.` */
    facts,
    /** `Seen by Dr. Iyer, 8:44 am.` Undefined until someone acknowledges. */
    seen: ({ ackByName, ackAt }: Alert) =>
      ackByName && ackAt
        ? t('alerts.seenBy', { name: format.shortName(ackByName), when: when(ackAt) })
        : undefined,
  };
}

/** `3 waiting for you`, once the count is known. */
export function waitingLine(t: TFunction, count: number | undefined) {
  if (count === undefined) return undefined;
  return count > 0 ? t('alerts.waiting', { count }) : t('alerts.nothingWaiting');
}

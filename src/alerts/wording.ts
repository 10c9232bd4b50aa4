import type { Alert, AlertGroup } from '@dilasa/core/alerts';
import type { Measurement } from '@dilasa/core/readings';
import { dayOf } from '@dilasa/core/time';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { useVitalWording } from '@/readings/wording';

type Shown = Pick<Measurement, 'vital' | 'value' | 'diastolic'>;
type Naming = 'name' | 'shortName';

const onOneLine = (text: string) => text.replaceAll(' ', '\u00a0');

/** Puts alerts and their groups into words. */
export function useAlertWording() {
  const { t } = useTranslation();
  const format = useFormat();
  const vitals = useVitalWording();
  const now = useNow();

  function partsOf(moment: string) {
    const isToday = dayOf(moment) === dayOf(now);
    return { isToday, time: onOneLine(format.time(moment)), date: onOneLine(format.date(moment)) };
  }

  function when(moment: string) {
    const { isToday, time, date } = partsOf(moment);
    return isToday ? time : t('alerts.onDay', { time, date });
  }

  function timeOrDate(moment: string) {
    const { isToday, time, date } = partsOf(moment);
    return isToday ? time : date;
  }

  // People say "86%" and "72 kg", but no unit with the others.
  const figure = (shown: Shown) =>
    ['spo2', 'weight'].includes(shown.vital) ? vitals.withUnit(shown) : vitals.value(shown);

  const reading = (shown: Shown, naming: Naming = 'shortName') =>
    `${vitals[naming](shown.vital)} ${figure(shown)}`;

  function subject(alert: Alert, naming: Naming = 'shortName') {
    const { kind, vital, direction, value, diastolic, gain } = alert;
    if (gain) return vitals.gain(gain);
    if (!vital || !direction) return t(`alerts.kinds.${kind}`);
    if (value !== null) return reading({ vital, value, diastolic }, naming);
    return t(`alerts.offScale.${direction}`, { vital: vitals[naming](vital) });
  }

  function summary({ latest: { kind, vital, direction, gain }, count, since }: AlertGroup) {
    if (gain) return vitals.gain(gain);
    if (!vital || !direction) return t(`alerts.kinds.${kind}`);
    const values = { count, vital: vitals.name(vital), since: timeOrDate(since) };
    return t(`alerts.summary.${direction}`, values);
  }

  const valueAndTime = ({ vital, value, diastolic, takenAt }: Alert) => ({
    value: vital && value !== null ? figure({ vital, value, diastolic }) : t('alerts.noValue'),
    when: when(takenAt),
  });

  function facts({ latest, count }: AlertGroup) {
    if (!latest.vital) return t('alerts.raised', { when: when(latest.takenAt) });
    const told = t('alerts.latest', { count, ...valueAndTime(latest) });
    if (latest.gain || Object.keys(latest.target).length === 0) return told;
    const target = vitals.target(latest.vital, latest.target, latest.direction);
    return `${told} ${t('alerts.target', { target })}`;
  }

  const worstOf = ({ worst, latest }: AlertGroup) =>
    worst.direction && subject(worst) !== subject(latest)
      ? t(`alerts.worst.${worst.direction}`, valueAndTime(worst))
      : undefined;

  function repeats(group: AlertGroup) {
    if (group.count === 1) return undefined;
    const times = t('alerts.times', { count: group.count, since: timeOrDate(group.since) });
    return [times, worstOf(group)].filter(Boolean).join(' ');
  }

  return {
    /** `8:42 am`, or `8:42 am on 5 Jan` */
    when,
    /** `BP 170/95`, `Oxygen 86%` */
    reading,
    /** A reading, `Sugar too high to measure` or `SOS raised` */
    subject,
    /** `BP 170/95, 9 min ago` */
    withAge: (alert: Alert, text = subject(alert)) =>
      `${text}, ${onOneLine(format.ago(alert.takenAt, now))}`,
    /** `Blood pressure above range 3 times since 5 Jan` */
    summary,
    /** `Latest 170/95 at 8:42 am. Target up to 140/90.` */
    facts,
    /** `Highest 190/125 at 7:10 am.` Undefined when the latest tells as much. */
    worst: worstOf,
    /** `3 times since 5 Jan.`, and the worst of them. Undefined for a lone alert. */
    repeats,
    /** `Dr. Iyer saw it at 8:44 am.` Undefined until someone acknowledges. */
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

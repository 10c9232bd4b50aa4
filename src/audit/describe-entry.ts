import type { AuditEntry } from '@dilasa/core/audit';
import { medicineName, type Prescription } from '@dilasa/core/prescriptions';
import { vitalOf, type Range } from '@dilasa/core/readings';
import { formatItemName } from '@/orders/format';
import { noteOf, textOf } from '@/plan/wording';
import { directionsOf, keepWithUnit } from '@/prescriptions/wording';
import { describeEnrolment, describeProfileChanges } from './describe-profile';
import { formatChange, type DetailOf, type Formatters } from './formatters';

const joinParts = (...parts: (string | false | null)[]) => parts.filter(Boolean).join(' · ');

export const formatTimestamp = ({ format }: Formatters, instant: string) =>
  `${format.fullDate(instant)}, ${format.time(instant)}`;

function describeRangeChange(
  { t, vitals }: Formatters,
  { type, from, to }: DetailOf<'ranges_changed'>['changes'][number],
) {
  const vital = vitalOf(type);
  const label =
    type === 'systolic' || type === 'diastolic' ? t(`audit.${type}`) : vitals.name(vital);
  const formatRange = (range: Range | null) =>
    vitals.targetWithUnit(vital, range ? { [type]: range } : {});
  return `${label}: ${formatChange(t, formatRange(from), formatRange(to))}`;
}

function formatReading({ vitals }: Formatters, halves: DetailOf<'reading_deleted'>['halves']) {
  const primary = halves.find(({ type }) => type !== 'diastolic');
  if (!primary) return '';
  const vital = vitalOf(primary.type);
  const diastolic = halves.find(({ type }) => type === 'diastolic')?.value ?? null;
  return `${vitals.shortName(vital)} ${vitals.withUnit({ vital, value: primary.value, diastolic })}`;
}

const formatPrescription = ({ t, format }: Formatters, prescription: Prescription) =>
  joinParts(
    keepWithUnit(medicineName(prescription)),
    directionsOf(t, prescription),
    prescription.endsOn && t('audit.until', { date: format.fullDate(prescription.endsOn) }),
    prescription.note,
  );

const formatPlanItem = ({ t }: Formatters, item: DetailOf<'plan_item_added'>['to']) =>
  joinParts(textOf(t, item), t(`plan.frequencies.${item.frequency}`), noteOf(t, item));

const formatGoals = ({ t }: Formatters, goals: string[]) => goals.join('; ') || t('audit.none');

const describeOrder = ({ t }: Formatters, order: DetailOf<'order_placed'>) => [
  // The entry stores the items' English names, joined by commas.
  order.name
    .split(', ')
    .map((name) => formatItemName(t, { name }))
    .join(', '),
  joinParts(
    t(`orders.${order.kind}.status.${order.status}`),
    order.discountPct > 0 && t('audit.discount', { percent: order.discountPct }),
    order.refillEveryDays !== null && t('audit.refill', { days: order.refillEveryDays }),
  ),
];

/** The detail of `entry` as lines of text in the viewer's language. */
export function describeEntry(formatters: Formatters, entry: AuditEntry): string[] {
  const { t } = formatters;
  const { action, detail, people, alerts } = entry;
  if (detail === null) return [];

  function describeRevision<Value>(
    { from, to }: { from?: Value; to: Value },
    formatValue: (formatters: Formatters, value: Value) => string,
  ) {
    const formerText = from === undefined ? undefined : formatValue(formatters, from);
    return formatChange(t, formerText, formatValue(formatters, to));
  }
  const describeTakenAt = (takenAt: string) =>
    t('audit.takenAt', { time: formatTimestamp(formatters, takenAt) });

  switch (action) {
    case 'patient_enrolled':
      return describeEnrolment(formatters, detail, people);
    case 'patient_changed':
      return describeProfileChanges(formatters, detail, people);
    case 'ranges_changed':
      return detail.changes.map((change) => describeRangeChange(formatters, change));
    case 'reading_edited':
      return [describeRevision(detail, formatReading), describeTakenAt(detail.takenAt)];
    case 'reading_deleted':
      return [formatReading(formatters, detail.halves), describeTakenAt(detail.takenAt)];
    case 'alerts_acknowledged':
    case 'alerts_resolved': {
      const subjects = alerts.map((alert) => formatters.alerts.subject(alert));
      const count = detail.alertIds.length - alerts.length;
      return count > 0 ? [...subjects, t('audit.moreAlerts', { count })] : subjects;
    }
    case 'goals_changed':
      return [describeRevision(detail, formatGoals)];
    case 'prescription_added':
    case 'prescription_changed':
    case 'prescription_stopped':
      return [describeRevision(detail, formatPrescription)];
    case 'plan_item_added':
    case 'plan_item_changed':
    case 'plan_item_stopped':
      return [describeRevision(detail, formatPlanItem)];
    case 'escalation_opened':
      return [detail.reason];
    case 'escalation_closed':
      return [detail.note];
    case 'appointment_booked':
    case 'appointment_moved':
    case 'appointment_cancelled':
    case 'appointment_marked':
      return [
        joinParts(
          t(`appointments.kind.${detail.kind}`),
          formatTimestamp(formatters, detail.startAt),
          action === 'appointment_marked' && t(`appointments.status.${detail.status}`),
        ),
      ];
    case 'order_placed':
    case 'order_changed':
    case 'order_cancelled':
    case 'refill_set':
    case 'refill_stopped':
      return describeOrder(formatters, detail);
    case 'incident_taken':
      return [];
    case 'emergency_access':
      return [t('audit.emergencyAccess')];
    case 'incident_closed':
      return [detail.outcome];
    case 'protocol_step_undone':
      return [t(`incidents.protocol.${detail.step}`)];
  }
}

import { seatFields, type ProfileChanges } from '@dilasa/core/audit';
import { formatPhone } from '@dilasa/core/input';
import type { PatientStatus } from '@dilasa/core/patients';
import type { Person } from '@dilasa/core/people';
import type { TFunction } from 'i18next';
import { formatChange, type DetailOf, type Formatters } from './formatters';

const getSeatLabel = (t: TFunction, field: (typeof seatFields)[number]) =>
  field === 'caregiverId' ? t('patients.fields.caregiver') : t(`patients.fields.${field}`);

const getPersonName = (t: TFunction, people: Person[], id: string | null) =>
  people.find((person) => person.id === id)?.name ?? t('audit.nobody');

const getStatusName = (t: TFunction, status: PatientStatus) =>
  status === 'active' ? t('audit.active') : t(`patients.status.${status}.name`);

export const describeEnrolment = (
  { t }: Formatters,
  detail: DetailOf<'patient_enrolled'>,
  people: Person[],
) => [
  t(`patients.risk.${detail.riskLevel}`),
  ...seatFields.map(
    (field) => `${getSeatLabel(t, field)}: ${getPersonName(t, people, detail[field])}`,
  ),
];

export function describeProfileChanges(
  { t, format }: Formatters,
  changes: ProfileChanges,
  people: Person[],
) {
  function describeField<Value>(
    label: string,
    change: { from: Value; to: Value } | undefined,
    formatValue: (value: Value) => string,
  ) {
    if (!change) return [];
    return [`${label}: ${formatChange(t, formatValue(change.from), formatValue(change.to))}`];
  }

  return [
    ...(['name', 'address', 'condition', 'allergies'] as const).map((field) =>
      describeField(
        t(`patients.fields.${field}`),
        changes[field],
        (text) => text || t('audit.none'),
      ),
    ),
    describeField(t('patients.fields.phone'), changes.phone, formatPhone),
    describeField(t('patients.fields.dob'), changes.dob, format.fullDate),
    describeField(t('patients.fields.riskLevel'), changes.riskLevel, (level) =>
      t(`patients.risk.${level}`),
    ),
    describeField(t('patients.programme'), changes.status, (status) => getStatusName(t, status)),
    ...seatFields.map((field) =>
      describeField(getSeatLabel(t, field), changes[field], (id) => getPersonName(t, people, id)),
    ),
  ].flat();
}

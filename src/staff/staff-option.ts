import { formatPhone } from '@dilasa/core/input';
import type { StaffMember } from '@dilasa/core/people';
import type { TFunction } from 'i18next';

/** The number tells namesakes apart, and the count shows who has room for another patient. */
export const staffOption = (t: TFunction, { id, name, phone, patientCount }: StaffMember) => ({
  value: id,
  label: name,
  detail: `${formatPhone(phone)} · ${t('patients.count', { count: patientCount })}`,
});

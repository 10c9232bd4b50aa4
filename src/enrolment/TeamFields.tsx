import type { StaffRole } from '@dilasa/core/people';
import { useTranslation } from 'react-i18next';
import { StaffPicker } from '@/staff/StaffPicker';
import { Section } from '@/ui';
import { Field } from '@/ui/form';
import { usePatientForm } from './patient-form';

const FIELD_OF = {
  cardiologist: 'cardiologistId',
  coach: 'coachId',
  care_manager: 'careManagerId',
} as const;

export function TeamFields({ roles }: { roles: readonly StaffRole[] }) {
  const { t } = useTranslation();
  const form = usePatientForm();
  return (
    <Section title={t('patients.team')}>
      {roles.map((role) => (
        <Field key={role} form={form} name={FIELD_OF[role]}>
          {(field) => (
            <StaffPicker {...field} role={role} label={t(`patients.fields.${FIELD_OF[role]}`)} />
          )}
        </Field>
      ))}
    </Section>
  );
}

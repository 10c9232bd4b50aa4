import { TEAM_FIELDS } from '@dilasa/core/patients';
import type { StaffRole } from '@dilasa/core/people';
import { useTranslation } from 'react-i18next';
import { StaffPicker } from '@/staff/StaffPicker';
import { Section } from '@/ui';
import { Field } from '@/ui/form';
import { usePatientForm } from './patient-form';

export function TeamFields({ roles }: { roles: readonly StaffRole[] }) {
  const { t } = useTranslation();
  const form = usePatientForm();
  return (
    <Section title={t('patients.team')}>
      {roles.map((role) => (
        <Field key={role} form={form} name={TEAM_FIELDS[role]}>
          {(field) => (
            <StaffPicker {...field} role={role} label={t(`patients.fields.${TEAM_FIELDS[role]}`)} />
          )}
        </Field>
      ))}
    </Section>
  );
}

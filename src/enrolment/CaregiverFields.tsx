import { useTranslation } from 'react-i18next';
import { Section } from '@/ui';
import { Field, PhoneField, TextField } from '@/ui/form';
import { usePatientForm } from './patient-form';

export function CaregiverFields() {
  const { t } = useTranslation();
  const form = usePatientForm();
  return (
    <Section title={t('patients.fields.caregiver')}>
      <Field form={form} name="caregiver.name">
        {(field) => (
          <TextField
            {...field}
            label={t('enrolment.caregiverName')}
            autoCapitalize="words"
            autoComplete="off"
          />
        )}
      </Field>
      <Field form={form} name="caregiver.phone">
        {(field) => (
          <PhoneField
            {...field}
            label={t('enrolment.caregiverPhone')}
            hint={t('enrolment.hints.caregiver')}
          />
        )}
      </Field>
    </Section>
  );
}

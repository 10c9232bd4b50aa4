import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/ui';
import { BirthDateField, Field, PhoneField, TextField } from '@/ui/form';
import { usePatientForm } from './patient-form';

export function PersonFields({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const form = usePatientForm();
  return (
    <Section title={t('common.roles.patient')}>
      <Field form={form} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('patients.fields.name')}
            autoCapitalize="words"
            autoComplete="off"
          />
        )}
      </Field>
      <Field form={form} name="phone">
        {(field) => (
          <PhoneField
            {...field}
            label={t('patients.fields.phone')}
            hint={t('enrolment.hints.phone')}
          />
        )}
      </Field>
      <Field form={form} name="dob">
        {(field) => <BirthDateField {...field} label={t('patients.fields.dob')} />}
      </Field>
      <Field form={form} name="address">
        {(field) => (
          <TextField
            {...field}
            multiline
            label={t('patients.fields.address')}
            hint={t('enrolment.hints.address')}
            autoComplete="off"
          />
        )}
      </Field>
      {children}
    </Section>
  );
}

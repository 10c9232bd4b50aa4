import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/ui';
import { Field, TextField } from '@/ui/form';
import { usePatientForm } from './patient-form';

const FIELDS = ['condition', 'allergies'] as const;

export function HealthFields({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const form = usePatientForm();
  return (
    <Section title={t('enrolment.health')}>
      {FIELDS.map((name) => (
        <Field key={name} form={form} name={name}>
          {(field) => (
            <TextField
              {...field}
              label={t('enrolment.optional', { label: t(`patients.fields.${name}`) })}
              hint={t(`enrolment.hints.${name}`)}
              autoComplete="off"
            />
          )}
        </Field>
      ))}
      {children}
    </Section>
  );
}

import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Checkbox, RowGroup, Section } from '@/ui';
import { Field } from '@/ui/form';

export function ConsentField() {
  const { t } = useTranslation();
  const form = useFormContext<{ consent?: boolean }>();
  return (
    <Section title={t('patients.fields.consent')}>
      <RowGroup>
        <Field form={form} name="consent">
          {({ value = false, onChange, error }) => (
            <Checkbox
              label={t('enrolment.consent')}
              detail={t('enrolment.hints.consent')}
              {...{ value, onChange, error }}
            />
          )}
        </Field>
      </RowGroup>
    </Section>
  );
}

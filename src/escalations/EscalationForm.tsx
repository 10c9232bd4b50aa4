import { newEscalationSchema } from '@dilasa/core/escalations';
import type { PatientSummary } from '@dilasa/core/patients';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, RowGroup, Sheet, Switch, Text } from '@/ui';
import { Field, TextField, useSchemaForm } from '@/ui/form';
import { useOpenEscalation } from './queries';

export interface EscalationFormProps {
  patient: PatientSummary;
  onOpened: () => void;
  onClose: () => void;
}

export function EscalationForm({ patient, onOpened, onClose }: EscalationFormProps) {
  const { t } = useTranslation();
  const open = useOpenEscalation(patient.id);
  const [id] = useState(randomUUID);
  const form = useSchemaForm(newEscalationSchema, {
    id,
    patientId: patient.id,
    reason: '',
    notify: false,
  });

  function onSuccess() {
    onOpened();
    onClose();
  }
  const save = form.handleSubmit((escalation) => open.mutate(escalation, { onSuccess }));

  return (
    <Sheet
      above={<Text variant="eyebrow">{t('escalations.new.title')}</Text>}
      title={patient.name}
      holdOpen={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('escalations.new.confirm')} busy={open.isPending} onPress={save} />}
    >
      <Field form={form} name="reason">
        {(field) => <TextField {...field} multiline label={t('escalations.new.reason')} />}
      </Field>
      <Field form={form} name="notify">
        {({ value = false, onChange }) => (
          <RowGroup>
            <Switch
              label={t(`escalations.new.${patient.caregiverId ? 'notify' : 'notifyStaff'}`)}
              detail={t(`escalations.new.${value ? 'notifying' : 'quiet'}`)}
              value={value}
              onChange={onChange}
            />
          </RowGroup>
        )}
      </Field>
      <ErrorBanner error={open.error} />
    </Sheet>
  );
}

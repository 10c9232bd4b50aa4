import type { PatientSummary } from '@dilasa/core/patients';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PatientPicker } from '@/patients/PatientPicker';
import { Sheet } from '@/ui';
import { EscalationForm, type EscalationFormProps } from './EscalationForm';

/** Asks for the patient, and then for the reason. */
export function NewEscalationSheet(props: Omit<EscalationFormProps, 'patient'>) {
  const { t } = useTranslation();
  const [patient, setPatient] = useState<PatientSummary>();
  if (patient) return <EscalationForm patient={patient} {...props} />;
  return (
    <Sheet tall title={t('escalations.new.who')} onClose={props.onClose}>
      <PatientPicker onPick={setPatient} />
    </Sheet>
  );
}

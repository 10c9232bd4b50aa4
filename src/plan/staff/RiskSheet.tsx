import { riskLevels } from '@dilasa/core/patients';
import type { Plan } from '@dilasa/core/plan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangePatient } from '@/patients/queries';
import { ChoiceCards, ConfirmSheet } from '@/ui';
import { riskDetail } from '../wording';

export function RiskSheet({ plan, onClose }: { plan: Plan; onClose: () => void }) {
  const { t } = useTranslation();
  const change = useChangePatient(plan.patientId);
  const [riskLevel, setRiskLevel] = useState(plan.riskLevel);
  const title = t('patients.fields.riskLevel');
  const options = riskLevels.map((value) => ({
    value,
    label: t(`patients.risk.${value}`),
    detail: riskDetail(t, value),
  }));

  return (
    <ConfirmSheet
      title={title}
      confirmLabel={t('common.save')}
      busy={change.isPending}
      error={change.error}
      onConfirm={() => change.mutate({ riskLevel }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <ChoiceCards
        label={title}
        columns={1}
        options={options}
        value={riskLevel}
        onChange={setRiskLevel}
      />
    </ConfirmSheet>
  );
}

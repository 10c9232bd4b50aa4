import type { EmergencyCard } from '@dilasa/core/incidents';
import { medicineName } from '@dilasa/core/prescriptions';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';
import { Row } from '@/ui';
import { scheduleOf } from './wording';

/** Every medicine in one row, and none folded away: the hidden one could be the blood thinner. */
export function MedicinesRow({ medicines }: Pick<EmergencyCard, 'medicines'>) {
  const { t } = useTranslation();
  return (
    <Row
      icon={Pill}
      title={t(medicines.length > 0 ? 'prescriptions.current' : 'prescriptions.noneRecorded')}
      detail={medicines.map((one) => `${medicineName(one)} · ${scheduleOf(t, one)}`).join('\n')}
    />
  );
}

import type { EmergencyCard } from '@dilasa/core/incidents';
import { medicineName } from '@dilasa/core/prescriptions';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';
import { Row } from '@/ui';
import { scheduleOf } from './wording';

const NON_BREAKING_HYPHEN = '\u2011';

/** Every medicine in one row, and none folded away: the hidden one could be the blood thinner. */
export function MedicinesRow({ medicines }: Pick<EmergencyCard, 'medicines'>) {
  const { t } = useTranslation();
  const lines = medicines.map((medicine) => {
    // A dose pattern such as 1-0-1 can be misread if it wraps.
    const schedule = scheduleOf(t, medicine).replaceAll('-', NON_BREAKING_HYPHEN);
    return `${medicineName(medicine)} · ${schedule}`;
  });
  return (
    <Row
      icon={Pill}
      title={t(medicines.length > 0 ? 'prescriptions.current' : 'prescriptions.noneRecorded')}
      detail={lines.join('\n')}
    />
  );
}

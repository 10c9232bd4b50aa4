import type { PatientSummary } from '@dilasa/core/patients';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isQuiet } from '@/alerts/look';
import { useAlertGroups } from '@/alerts/queries';
import { itemsOf } from '@/api/paging';
import { shortName } from '@/i18n/names';
import { Segmented } from '@/ui';

interface PatientSwitchProps {
  patients: readonly PatientSummary[];
  currentId: string;
}

/** Each name carries its waiting alerts, and keeps its place however urgency reorders the list. */
export function PatientSwitch({ patients, currentId }: PatientSwitchProps) {
  const { t } = useTranslation();
  const waiting = itemsOf(useAlertGroups().data).filter((group) => !isQuiet(group));
  const options = [...patients]
    .sort((a, b) => a.name.localeCompare(b.name))
    .map(({ id, name }) => ({
      value: id,
      label: shortName(name),
      badge: waiting.filter(({ latest }) => latest.patientId === id).length,
    }));

  return (
    <Segmented
      label={t('caregiver.caredFor')}
      options={options}
      value={currentId}
      onChange={(patient) => router.setParams({ patient })}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { shortName } from '@/i18n/names';
import { usePatient } from '@/patients/patient-query';
import { useUser } from '@/session/store';

/** `Priya and your care team` */
export function useWhoIsAlerted(): string {
  const { t } = useTranslation();
  const caregiver = usePatient(useUser().id).data?.caregiver;
  return caregiver
    ? t('sos.people.withCaregiver', { name: shortName(caregiver.name) })
    : t('sos.people.team');
}

import { useTranslation } from 'react-i18next';
import { shortName } from '@/i18n/names';
import { useOwnRecord } from '@/readings/own-record';

/** `Priya and your care team` */
export function useWhoIsAlerted(): string {
  const { t } = useTranslation();
  const caregiver = useOwnRecord().data?.caregiver;
  return caregiver
    ? t('sos.people.withCaregiver', { name: shortName(caregiver.name) })
    : t('sos.people.team');
}

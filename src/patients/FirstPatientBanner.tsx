import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui';
import { usePatients } from './queries';

/** Links a care manager with no patients to the enrolment form. */
export function FirstPatientBanner() {
  const { t } = useTranslation();
  const patientCount = usePatients().data?.pages[0]?.total;
  if (patientCount !== 0) return null;

  return (
    <Banner
      tone="accent"
      icon={UserRoundPlus}
      title={t('patients.none.title')}
      message={t('patients.none.forManager')}
      action={{ label: t('enrolment.title'), onPress: () => router.push('/patients/enrol') }}
    />
  );
}

import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/ui';

/** Stands where a patient's page will open. */
export function PatientPlaceholder() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={HeartPulse}
        title={t('patients.pick.title')}
        message={t('patients.pick.detail')}
      />
    </Screen>
  );
}

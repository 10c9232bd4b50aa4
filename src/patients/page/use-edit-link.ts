import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/session/store';

/** A section's link to the patient's form, for the care manager alone. */
export function useEditLink(patientId: string) {
  const { t } = useTranslation();
  if (useUser().role !== 'care_manager') return undefined;
  const onPress = () => router.push(`/patients/${patientId}/edit`);
  return { label: t('patients.edit'), icon: Pencil, onPress };
}

import { useLocalSearchParams } from 'expo-router';
import { CaregiverVitalsScreen } from '@/history/CaregiverVitalsScreen';

export default function HistoryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CaregiverVitalsScreen patientId={id} />;
}

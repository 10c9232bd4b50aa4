import { AlertsScreen } from '@/alerts/AlertsScreen';
import { ListDetailStack } from '@/navigation/ListDetailStack';
import { PatientPlaceholder } from '@/patients/PatientPlaceholder';

export const unstable_settings = { anchor: 'index' };

export default function AlertsLayout() {
  return <ListDetailStack list={<AlertsScreen />} placeholder={<PatientPlaceholder />} />;
}

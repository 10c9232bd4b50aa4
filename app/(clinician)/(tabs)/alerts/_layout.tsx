import { ListDetailStack } from '@/navigation/ListDetailStack';
import { PatientPlaceholder } from '@/patients/PatientPlaceholder';
import { createStaffScreen } from '@/root/create-staff-screen';

const AlertsScreen = createStaffScreen('AlertsScreen');

export const unstable_settings = { anchor: 'index' };

export default function AlertsLayout() {
  return <ListDetailStack list={<AlertsScreen />} placeholder={<PatientPlaceholder />} />;
}

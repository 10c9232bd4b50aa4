import { ListDetailStack } from '@/navigation/ListDetailStack';
import { PatientPlaceholder } from '@/patients/PatientPlaceholder';
import { createStaffScreen } from '@/root/create-staff-screen';

const PatientListScreen = createStaffScreen('PatientListScreen');

export const unstable_settings = { anchor: 'index' };

export default function PatientsLayout() {
  return <ListDetailStack list={<PatientListScreen />} placeholder={<PatientPlaceholder />} />;
}

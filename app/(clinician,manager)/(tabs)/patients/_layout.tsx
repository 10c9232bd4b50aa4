import { ListDetailStack } from '@/navigation/ListDetailStack';
import { PatientListScreen } from '@/patients/PatientListScreen';
import { PatientPlaceholder } from '@/patients/PatientPlaceholder';

export const unstable_settings = { anchor: 'index' };

export default function PatientsLayout() {
  return <ListDetailStack list={<PatientListScreen />} placeholder={<PatientPlaceholder />} />;
}

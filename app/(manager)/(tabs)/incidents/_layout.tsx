import { IncidentPlaceholder } from '@/incidents/IncidentPlaceholder';
import { ListDetailStack } from '@/navigation/ListDetailStack';
import { createStaffScreen } from '@/root/create-staff-screen';

const IncidentBoard = createStaffScreen('IncidentBoard');

export const unstable_settings = { anchor: 'index' };

export default function IncidentsLayout() {
  return <ListDetailStack list={<IncidentBoard />} placeholder={<IncidentPlaceholder />} />;
}

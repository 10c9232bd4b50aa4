import { IncidentBoard } from '@/incidents/IncidentBoard';
import { IncidentPlaceholder } from '@/incidents/IncidentPlaceholder';
import { ListDetailStack } from '@/navigation/ListDetailStack';

export const unstable_settings = { anchor: 'index' };

export default function IncidentsLayout() {
  return <ListDetailStack list={<IncidentBoard />} placeholder={<IncidentPlaceholder />} />;
}

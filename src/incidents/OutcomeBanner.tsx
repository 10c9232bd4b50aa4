import type { Incident } from '@dilasa/core/incidents';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Banner } from '@/ui';
import { useIncidentWording } from './wording';

export function OutcomeBanner({ incident }: { incident: Incident }) {
  const title = useIncidentWording().standing(incident);
  return <Banner tone="good" icon={CircleCheck} title={title} message={incident.outcome ?? ''} />;
}

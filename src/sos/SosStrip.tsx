import type { Incident } from '@dilasa/core/incidents';
import Siren from 'lucide-react-native/icons/siren';
import { useIncidentWording } from '@/incidents/wording';
import { Strip } from '@/notifications/Strip';
import { showStatus } from './store';
import { useHeadline } from './use-headline';

/** The live status, lowered. */
export function SosStrip({ incident }: { incident: Incident }) {
  const wording = useIncidentWording();
  const headline = useHeadline(incident);
  return (
    <Strip
      tone="emergency"
      icon={Siren}
      title={headline}
      detail={wording.eyebrow(incident)}
      onPress={showStatus}
    />
  );
}

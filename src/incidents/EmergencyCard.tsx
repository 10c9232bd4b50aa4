import type { Incident } from '@dilasa/core/incidents';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { patientHref, openLink } from '@/notifications/links';
import { useUser } from '@/session/store';
import { Banner, QueryView, Section } from '@/ui';
import { AmbulanceFacts } from './AmbulanceFacts';
import { useEmergencyCard } from './queries';

export function EmergencyCard({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const query = useEmergencyCard(incident);
  const { id, role } = useUser();
  const isOnTeam = role !== 'care_manager' || query.data?.careManager.id === id;
  const recordLink = {
    label: t('incidents.card.record'),
    onPress: () => openLink(patientHref(role, incident.patientId)),
  };

  return (
    <Section title={t('incidents.card.title')} link={isOnTeam ? recordLink : undefined}>
      {query.error?.code === 'not_found' ? (
        <Banner tone="muted" icon={Lock} title={t('incidents.card.withdrawn')} />
      ) : (
        <QueryView query={query}>
          {(card) => <AmbulanceFacts card={card} medicines={card.medicines} incident={incident} />}
        </QueryView>
      )}
    </Section>
  );
}

import type { Incident } from '@dilasa/core/incidents';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Banner, QueryView, Section } from '@/ui';
import { AmbulanceFacts } from './AmbulanceFacts';
import { useEmergencyCard } from './queries';

export function EmergencyCard({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const query = useEmergencyCard(incident);
  return (
    <Section title={t('incidents.card.title')}>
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

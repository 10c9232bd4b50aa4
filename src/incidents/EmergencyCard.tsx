import type { Incident } from '@dilasa/core/incidents';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { ContactRow } from '@/patients/ContactRow';
import { useUser } from '@/session/store';
import { Banner, QueryView, RowGroup, Section } from '@/ui';
import { AmbulanceFacts } from './AmbulanceFacts';
import { contactsOf } from './facts';
import { useEmergencyCard } from './queries';

export function EmergencyCard({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const user = useUser();
  const query = useEmergencyCard(incident);

  return (
    <Section title={t('incidents.card.title')}>
      {query.error?.code === 'not_found' ? (
        <Banner tone="muted" icon={Lock} title={t('incidents.card.withdrawn')} />
      ) : (
        <QueryView query={query}>
          {(card) => (
            <>
              <RowGroup>
                {contactsOf(card, incident)
                  .filter(({ id }) => id !== user.id)
                  .map((contact) => (
                    <ContactRow key={contact.id} contact={contact} />
                  ))}
              </RowGroup>
              <AmbulanceFacts card={card} incident={incident} />
            </>
          )}
        </QueryView>
      )}
    </Section>
  );
}

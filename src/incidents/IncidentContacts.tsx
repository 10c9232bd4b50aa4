import type { Incident } from '@dilasa/core/incidents';
import { useTranslation } from 'react-i18next';
import { ContactRow } from '@/patients/ContactRow';
import { useUser } from '@/session/store';
import { RowGroup, Section } from '@/ui';
import { contactsOf } from './facts';
import { useEmergencyCard } from './queries';

/** The phones on the emergency card. `EmergencyCard` says why, when there are none. */
export function IncidentContacts({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const user = useUser();
  const { data: card } = useEmergencyCard(incident);
  if (!card) return null;

  const others = contactsOf(card, incident).filter(({ id }) => id !== user.id);
  return (
    <Section title={t('incidents.card.phones')}>
      <RowGroup>
        {others.map((contact) => (
          <ContactRow key={contact.id} contact={contact} />
        ))}
      </RowGroup>
    </Section>
  );
}

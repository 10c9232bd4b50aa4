import type { Incident } from '@dilasa/core/incidents';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { useFormat } from '@/i18n/format';
import { useEndedIncidents } from '@/incidents/queries';
import { incidentHref, openLink } from '@/notifications/links';
import { useUser } from '@/session/store';
import { PagedRows, Row, Section, Text } from '@/ui';

export function PastIncidents({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { role } = useUser();
  const query = useEndedIncidents({ patientId });

  const renderRow = (incident: Incident) => (
    <Row
      key={incident.id}
      icon={Siren}
      tone="critical"
      title={t(`incidents.trigger.${incident.trigger}`)}
      detail={format.dayTime(incident.createdAt, now)}
      onPress={() => openLink(incidentHref(role, incident))}
    >
      <Text variant="detail" tone="ink">
        {incident.outcome}
      </Text>
    </Row>
  );

  return (
    <Section title={t('history.events.incidents')}>
      <PagedRows
        query={query}
        renderRow={renderRow}
        emptyRow={<Row icon={ShieldCheck} tone="muted" title={t('history.events.noIncidents')} />}
      />
    </Section>
  );
}

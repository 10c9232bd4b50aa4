import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/api/clock';
import { itemsOf } from '@/api/paging';
import { useFormat } from '@/i18n/format';
import { useEndedIncidents } from '@/incidents/queries';
import { incidentHref, openLink } from '@/notifications/links';
import { useUser } from '@/session/store';
import { QueryView, Row, RowGroup, Section, ShowMore, Text } from '@/ui';

export function PastIncidents({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { role } = useUser();
  const query = useEndedIncidents({ patientId });
  const incidents = itemsOf(query.data);

  return (
    <Section title={t('history.events.incidents')}>
      <QueryView query={query}>
        {() => (
          <>
            <RowGroup>
              {incidents.length === 0 && (
                <Row icon={ShieldCheck} tone="muted" title={t('history.events.noIncidents')} />
              )}
              {incidents.map((incident) => (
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
              ))}
            </RowGroup>
            <ShowMore query={query} />
          </>
        )}
      </QueryView>
    </Section>
  );
}
